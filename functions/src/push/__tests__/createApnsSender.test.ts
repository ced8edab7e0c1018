import { Provider } from "@parse/node-apn";

import { createApnsSender } from "functions/src/push/createApnsSender";

const mockSend = jest.fn();

jest.mock("@parse/node-apn", () => ({
  Notification: jest.requireActual("@parse/node-apn").Notification,
  Provider: jest.fn(() => ({ send: mockSend })),
}));
jest.useFakeTimers({ now: 1_800_000_000_000 });

const MESSAGE = {
  token: "token",
  title: "Title",
  body: "Body",
  data: { thoughtId: "rest" },
  timeToLiveMs: 60_000,
};

describe("createApnsSender", () => {
  const config = { bundleId: "app.doorpost", teamId: "team", keyId: "key", privateKey: "pem" };
  const sender = createApnsSender({ ...config, environment: "production" });

  async function sendNotification() {
    mockSend.mockResolvedValue({ sent: [{ device: "token" }], failed: [] });
    await sender.send(MESSAGE);
    return mockSend.mock.lastCall[0];
  }

  it("puts the data under the top-level body key", async () => {
    const notification = await sendNotification();

    expect(JSON.parse(notification.compile())).toEqual({
      aps: { alert: { title: "Title", body: "Body" }, sound: "default" },
      body: { thoughtId: "rest" },
    });
  });

  it("sets the topic, push type and expiration headers", async () => {
    const notification = await sendNotification();

    expect(notification.headers()).toMatchObject({
      "apns-topic": "app.doorpost",
      "apns-push-type": "alert",
      "apns-expiration": 1_800_000_060,
    });
  });

  it.each([
    ["production", true],
    ["sandbox", false],
  ])("connects to the %s environment", (environment, production) => {
    createApnsSender({ ...config, environment });

    expect(Provider).toHaveBeenLastCalledWith(expect.objectContaining({ production }));
  });

  it.each(["BadDeviceToken", "Unregistered"])("returns invalid_token for %s", async (reason) => {
    mockSend.mockResolvedValue({ sent: [], failed: [{ response: { reason } }] });

    expect(await sender.send(MESSAGE)).toBe("invalid_token");
  });

  it.each([{ response: { reason: "InvalidProviderToken" } }, { error: new Error("timeout") }])(
    "rejects on failure %j",
    async (failure) => {
      mockSend.mockResolvedValue({ sent: [], failed: [failure] });

      await expect(sender.send(MESSAGE)).rejects.toThrow("APNs request failed");
    },
  );
});
