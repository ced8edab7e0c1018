import notifee, {
  AlarmType,
  AndroidImportance,
  type Event,
  EventType,
  type Notification,
  RepeatFrequency,
  TriggerType,
} from "@notifee/react-native";
import { Platform } from "react-native";
import * as v from "valibot";

import {
  NOTIFICATION_ID_PREFIX,
  type PlannedNotification,
} from "src/domain/reminders/reminderPlan";
import { LOCAL_REMINDER_TYPES, type LocalReminderType } from "src/domain/reminders/reminderRules";
import type { Clock } from "src/services/clock/Clock";
import { createBufferedEvent } from "src/services/concurrency/bufferedEvent";
import { createTaskQueue } from "src/services/concurrency/taskQueue";
import type { Logger } from "src/services/logger/Logger";
import type { ReminderScheduler } from "src/services/reminderScheduler/ReminderScheduler";
import { lightColors } from "src/style/colors";

const CHANNEL_NAMES: Record<LocalReminderType, string> = {
  verse: "Verse reminders",
  prayer: "Prayer reminders",
};

const REPEAT_FREQUENCIES: Record<PlannedNotification["repeat"], RepeatFrequency> = {
  none: RepeatFrequency.NONE,
  daily: RepeatFrequency.DAILY,
  weekly: RepeatFrequency.WEEKLY,
};

const tappedNotificationSchema = v.object({
  id: v.string(),
  data: v.object({ type: v.picklist(LOCAL_REMINDER_TYPES) }),
});

async function createTrigger(notification: PlannedNotification): Promise<void> {
  const { id, type, title, body, fireAt, repeat } = notification;
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: { type },
      android: {
        channelId: type,
        smallIcon: "notification_icon",
        color: lightColors.accent,
        pressAction: { id: "default", launchActivity: "default" },
      },
      ios: { sound: "default", threadId: type },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: fireAt,
      repeatFrequency: REPEAT_FREQUENCIES[repeat],
      // Notifee drops an exact alarm, without an error, unless the user has allowed exact alarms.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/** Call it while the entry point is evaluated: Notifee does not repeat an unobserved event. */
export function createDeviceReminderScheduler(clock: Clock, logger: Logger): ReminderScheduler {
  const enqueueTask = createTaskQueue();
  const tapEvent = createBufferedEvent<LocalReminderType>();
  const tappedIds = new Set<string>();
  // A force stop removes Android's alarms but not Notifee's list of them, so each process creates
  // its triggers once, whatever that list says.
  let createdIds = new Set<string>();
  let deliveryHandler: (() => Promise<void>) | undefined;

  /** The tap that starts the app can arrive as an event, as the initial notification, or as both. */
  function reportTap(notification: Notification | undefined): void {
    if (v.is(tappedNotificationSchema, notification) && !tappedIds.has(notification.id)) {
      tappedIds.add(notification.id);
      tapEvent.emit(notification.data.type);
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportTap(detail.notification);
    } else if (type === EventType.DELIVERED) {
      await deliveryHandler?.().catch((error: unknown) => logger.logError(error));
    }
  }

  async function applyPlan(notifications: PlannedNotification[]): Promise<void> {
    const plannedIds = new Set(notifications.map(({ id }) => id));
    const pendingIds = await notifee.getTriggerNotificationIds();
    // On iOS the list covers the whole app, including the shield's notification.
    const obsoleteIds = pendingIds.filter(
      (id) => id.startsWith(NOTIFICATION_ID_PREFIX) && !plannedIds.has(id),
    );
    if (obsoleteIds.length > 0) {
      await notifee.cancelTriggerNotifications(obsoleteIds);
    }
    createdIds = new Set(pendingIds.filter((id) => createdIds.has(id)));
    for (const type of new Set(notifications.map((notification) => notification.type))) {
      await notifee.createChannel({
        id: type,
        name: CHANNEL_NAMES[type],
        importance: AndroidImportance.DEFAULT,
        sound: "default",
      });
    }
    for (const notification of notifications) {
      if (!createdIds.has(notification.id) && notification.fireAt > clock.now()) {
        await createTrigger(notification);
        createdIds.add(notification.id);
      }
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent((event) => void handleEvent(event));
  notifee
    .getInitialNotification()
    .then((initial) => reportTap(initial?.notification))
    .catch((error: unknown) => logger.logError(error));

  return {
    getTriggerKind: () => (Platform.OS === "ios" ? "calendar" : "alarm"),
    applyPlan: (notifications) => enqueueTask(() => applyPlan(notifications)),
    setDeliveryHandler(handler) {
      deliveryHandler = handler;
    },
    addTapListener: tapEvent.subscribe,
  };
}
