import { FirebaseMessagingError } from "firebase-admin/messaging";

import { createFcmSender } from "functions/src/push/createFcmSender";

const mockSend = jest.fn();

jest.mock("firebase-admin/messaging", () => ({
  FirebaseMessagingError: jest.requireActual("firebase-admin/messaging").FirebaseMessagingError,
  getMessaging: () => ({ send: mockSend }),
}));

const MESSAGE = {
  token: "token",
  title: "Title",
  body: "Body",
  data: { thoughtId: "rest" },
  timeToLiveMs: 60_000,
};

describe("createFcmSender", () => {
  const sender = createFcmSender();

  it("sends a notification message with flat data on the thoughts channel", async () => {
    mockSend.mockResolvedValue("message-id");

    await sender.send(MESSAGE);

    expect(mockSend).toHaveBeenLastCalledWith({
      token: "token",
      notification: { title: "Title", body: "Body" },
      data: { thoughtId: "rest" },
      android: { priority: "high", ttl: 60_000, notification: { channelId: "thoughts" } },
    });
  });

  it("returns invalid_token for an unregistered token", async () => {
    mockSend.mockRejectedValue(FirebaseMessagingError.fromServerError("UNREGISTERED"));

    expect(await sender.send(MESSAGE)).toBe("invalid_token");
  });

  it.each(["UNAVAILABLE", "INVALID_ARGUMENT"])("rejects on %s", async (serverCode) => {
    const error = FirebaseMessagingError.fromServerError(serverCode);
    mockSend.mockRejectedValue(error);

    await expect(sender.send(MESSAGE)).rejects.toBe(error);
  });
});
