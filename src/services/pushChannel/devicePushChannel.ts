import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import * as v from "valibot";

import { THOUGHT_CHANNEL_ID, type ThoughtPushData, thoughtPushDataSchema } from "contracts/push";
import { createBufferedEvent } from "src/services/concurrency/bufferedEvent";
import type { PushChannel } from "src/services/pushChannel/PushChannel";

/** On iOS, Notifee forwards every notification but its own, so the shield's arrives here too. */
function parseThoughtData({ request }: Notifications.Notification): ThoughtPushData | null {
  const result = v.safeParse(thoughtPushDataSchema, request.content.data);
  return result.success ? result.output : null;
}

export function createDevicePushChannel(): PushChannel {
  const messageEvent = createBufferedEvent<ThoughtPushData>();
  const tappedIds = new Set<string>();

  /** The tap that starts the app can arrive as the last response and again as an event. */
  function reportTap({ notification }: Notifications.NotificationResponse): void {
    const data = parseThoughtData(notification);
    if (data && !tappedIds.has(notification.request.identifier)) {
      tappedIds.add(notification.request.identifier);
      messageEvent.emit(data);
    }
  }

  // Without a handler, a push that arrives in the foreground is not displayed.
  Notifications.setNotificationHandler({
    handleNotification(notification) {
      const isThought = parseThoughtData(notification) !== null;
      return Promise.resolve({
        shouldShowBanner: isThought,
        shouldShowList: isThought,
        shouldPlaySound: isThought,
        shouldSetBadge: false,
      });
    },
  });
  Notifications.addNotificationResponseReceivedListener(reportTap);
  const initialResponse = Notifications.getLastNotificationResponse();
  if (initialResponse) {
    reportTap(initialResponse);
  }

  return {
    async register() {
      await Notifications.setNotificationChannelAsync(THOUGHT_CHANNEL_ID, {
        name: "Thought reminders",
        importance: Notifications.AndroidImportance.DEFAULT,
      });
      const deviceToken = await Notifications.getDevicePushTokenAsync();
      return {
        platform: Platform.OS === "ios" ? "ios" : "android",
        token: v.parse(v.string(), deviceToken.data),
      };
    },
    unregister: () => Notifications.unregisterForNotificationsAsync(),
    onToken(listener) {
      const subscription = Notifications.addPushTokenListener(({ data }) =>
        listener(v.parse(v.string(), data)),
      );
      return () => subscription.remove();
    },
    onMessage: messageEvent.subscribe,
  };
}
