import notifee, { AuthorizationStatus, type NotificationSettings } from "@notifee/react-native";

import type { NotificationPermission } from "src/services/notificationPermission/NotificationPermission";

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL
  );
}

export const deviceNotificationPermission: NotificationPermission = {
  isGranted: async () => isAuthorized(await notifee.getNotificationSettings()),
  request: async () => isAuthorized(await notifee.requestPermission({ badge: false })),
};
