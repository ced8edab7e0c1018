import notifee, { AlarmType, EventType } from "@notifee/react-native";
import validateAndroidNotification from "@notifee/react-native/dist/validators/validateAndroidNotification";
import validateNotification from "@notifee/react-native/dist/validators/validateNotification";
import validateTrigger from "@notifee/react-native/dist/validators/validateTrigger";

import { createDeviceReminderScheduler } from "src/services/reminderScheduler/deviceReminderScheduler";

jest.mock("@notifee/react-native", () => ({
  __esModule: true,
  ...jest.requireActual("@notifee/react-native/dist/types/Notification"),
  ...jest.requireActual("@notifee/react-native/dist/types/NotificationAndroid"),
  ...jest.requireActual("@notifee/react-native/dist/types/Trigger"),
  default: {
    cancelTriggerNotifications: jest.fn(),
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    getTriggerNotificationIds: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const TAPPED_NOTIFICATION = { id: "reminder_a", data: { type: "prayer" } };

function buildNotification(id, delayMs = 1000) {
  return {
    id,
    type: "verse",
    title: "Title",
    body: "Body",
    fireAt: Date.now() + delayMs,
    repeat: "none",
  };
}

function createScheduler({ pendingIds = [], initialNotification = null } = {}) {
  jest.clearAllMocks();
  notifee.getTriggerNotificationIds.mockResolvedValue(pendingIds);
  notifee.getInitialNotification.mockResolvedValue(initialNotification);
  const scheduler = createDeviceReminderScheduler({ now: Date.now }, { logError: jest.fn() });
  const [[emitBackgroundEvent]] = notifee.onBackgroundEvent.mock.calls;
  return { scheduler, emitBackgroundEvent };
}

it("creates an inexact alarm that fires while the device is idle", async () => {
  await createScheduler().scheduler.applyPlan([buildNotification("reminder_a")]);

  const [[, trigger]] = notifee.createTriggerNotification.mock.calls;
  expect(trigger.alarmManager).toEqual({ type: AlarmType.SET_AND_ALLOW_WHILE_IDLE });
});

it.each(["none", "daily", "weekly"])(
  "passes Notifee's validation with repeat %s",
  async (repeat) => {
    await createScheduler().scheduler.applyPlan([{ ...buildNotification("reminder_a"), repeat }]);

    const [[notification, trigger]] = notifee.createTriggerNotification.mock.calls;
    expect(validateAndroidNotification(notification.android).channelId).toBe("verse");
    expect(validateNotification(notification).id).toBe("reminder_a");
    expect(validateTrigger(trigger)).toEqual(trigger);
  },
);

it("cancels only the reminders that left the plan", async () => {
  const { scheduler } = createScheduler({
    pendingIds: ["reminder_a", "reminder_b", "gate-request"],
  });

  await scheduler.applyPlan([buildNotification("reminder_a")]);

  expect(notifee.cancelTriggerNotifications.mock.calls).toEqual([[["reminder_b"]]]);
});

it("creates a pending trigger once per process", async () => {
  const { scheduler } = createScheduler({ pendingIds: ["reminder_a"] });

  await scheduler.applyPlan([buildNotification("reminder_a")]);
  await scheduler.applyPlan([buildNotification("reminder_a")]);

  expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(1);
});

it("does not create a trigger in the past", async () => {
  await createScheduler().scheduler.applyPlan([buildNotification("reminder_a", -1000)]);

  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

it("runs the delivery handler for a background delivery", async () => {
  const { scheduler, emitBackgroundEvent } = createScheduler();
  const handler = jest.fn(async () => undefined);
  scheduler.setDeliveryHandler(handler);

  await emitBackgroundEvent({ type: EventType.DELIVERED, detail: {} });

  expect(handler).toHaveBeenCalledTimes(1);
});

it("reports a cold-start tap once when it also arrives as an event", async () => {
  const detail = { notification: TAPPED_NOTIFICATION };
  const { scheduler, emitBackgroundEvent } = createScheduler({ initialNotification: detail });
  const listener = jest.fn();
  await jest.advanceTimersByTimeAsync(0);

  scheduler.addTapListener(listener);
  await emitBackgroundEvent({ type: EventType.PRESS, detail });

  expect(listener.mock.calls).toEqual([["prayer"]]);
});
