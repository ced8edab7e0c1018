import * as Notifications from "expo-notifications";

import { createDevicePushChannel } from "src/services/pushChannel/devicePushChannel";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  addNotificationResponseReceivedListener: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ type: "ios", data: "a1b2" })),
  getLastNotificationResponse: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

function buildResponse(data) {
  return { notification: { request: { identifier: "push-1", content: { data } } } };
}

function createChannel(initialResponse = null) {
  jest.clearAllMocks();
  Notifications.getLastNotificationResponse.mockReturnValue(initialResponse);
  const channel = createDevicePushChannel();
  const listener = jest.fn();
  channel.onMessage(listener);
  const [[emitResponse]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
  return { channel, listener, emitResponse };
}

it("resolves with the operating system's token", async () => {
  await expect(createChannel().channel.register()).resolves.toEqual({
    platform: "ios",
    token: "a1b2",
  });
});

it("reports a cold-start tap once when it also arrives as an event", () => {
  const response = buildResponse({ thoughtId: "twice", "google.ttl": 3600 });
  const { listener, emitResponse } = createChannel(response);

  emitResponse(response);

  expect(listener.mock.calls).toEqual([[{ thoughtId: "twice" }]]);
});

it("ignores a tap on the shield's notification", () => {
  const { listener, emitResponse } = createChannel();

  emitResponse(buildResponse({}));

  expect(listener).not.toHaveBeenCalled();
});

it("displays a thought that arrives in the foreground", async () => {
  createChannel();
  const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;

  const behavior = await handleNotification(buildResponse({ thoughtId: "twice" }).notification);

  expect(behavior.shouldShowBanner).toBe(true);
});
