import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { getLocalDate } from "contracts/timeZones";
import { Banner } from "src/components/Banner/Banner";
import { formatDate } from "src/domain/formatting";
import { MAX_PENDING_NOTIFICATION_COUNT } from "src/domain/reminders/reminderPlan";
import { MAX_LOCAL_REMINDER_COUNT } from "src/domain/reminders/reminderRules";
import { useAppDispatch, useAppSelector } from "src/hooks/store";
import { useAsyncAction } from "src/hooks/useAsyncAction";
import { useServices } from "src/hooks/useServices";
import { selectIsOnline, selectTimeZone } from "src/redux/device/deviceSlice";
import { registrationRequested } from "src/redux/push/pushSlice";
import { selectSchedulingResult } from "src/redux/reminders/remindersSlice";
import {
  type ReminderStatus,
  selectHasReminderWithStatus,
} from "src/redux/reminders/reminderStatus";
import {
  requestNotificationPermission,
  scheduleReminders,
} from "src/redux/reminders/reminderThunks";
import { styles } from "src/screens/RemindersScreen/RemindersScreen.styles";

function useHasReminderWithStatus(status: ReminderStatus): boolean {
  return useAppSelector((state) => selectHasReminderWithStatus(state, status));
}

export function ReminderNotices(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { links } = useServices();
  const timeZone = useAppSelector(selectTimeZone);
  const isOnline = useAppSelector(selectIsOnline);
  const { isPermissionMissing, hasSchedulingFailed, planEndsAt } =
    useAppSelector(selectSchedulingResult);
  const isOverLimit = useHasReminderWithStatus("overLimit");
  const isPremiumRequired = useHasReminderWithStatus("premiumRequired");
  const isPushUnavailable = useHasReminderWithStatus("unavailable");

  const openSettings = useAsyncAction(async () => {
    // iOS has no notification switch for an app that has never asked.
    if (!(await dispatch(requestNotificationPermission()))) {
      await links.openAppSettings();
    }
  });

  return (
    <View style={styles.notices}>
      {isPermissionMissing && (
        <Banner
          icon="notifications-off"
          message="Notifications are off for Doorpost. Reminders are saved, and will arrive once you turn them on."
          action={{ title: "Open settings", onPress: openSettings.run }}
        />
      )}
      {hasSchedulingFailed && !isPermissionMissing && (
        <Banner
          tone="error"
          message="Your reminders are saved, but this phone couldn’t schedule them."
          action={{ title: "Retry", onPress: () => void dispatch(scheduleReminders()) }}
        />
      )}
      {isOverLimit && (
        <Banner
          message={`More than ${MAX_LOCAL_REMINDER_COUNT} reminders are on, so the newest aren’t scheduled. Turn some off to make room.`}
        />
      )}
      {planEndsAt !== null && (
        <Banner
          icon="calendar"
          message={`iPhone holds ${MAX_PENDING_NOTIFICATION_COUNT} reminders at a time, so yours last until ${formatDate(getLocalDate(planEndsAt, timeZone), "dddd, MMMM D")}. Opening Doorpost renews them.`}
        />
      )}
      {isPremiumRequired && (
        <Banner
          icon="lock-closed"
          message="Thought reminders are paused while Premium is inactive. Your times are kept."
          action={{ title: "See Premium", onPress: () => navigation.navigate("Paywall") }}
        />
      )}
      {isPushUnavailable && isOnline && (
        <Banner
          tone="error"
          message="Thought reminders are unavailable on this phone right now. Verse and prayer reminders still work."
          action={{ title: "Retry", onPress: () => dispatch(registrationRequested()) }}
        />
      )}
      {isPushUnavailable && !isOnline && (
        <Banner
          icon="cloud-offline"
          message="Thought reminders are unavailable until you’re back online."
        />
      )}
    </View>
  );
}
