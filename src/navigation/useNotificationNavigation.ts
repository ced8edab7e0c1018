import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import type { LocalReminderType } from "src/domain/reminders/reminderRules";
import { useServices } from "src/hooks/useServices";
import type { TabParamList } from "src/navigation/routes";

const TABS_BY_REMINDER_TYPE: Record<LocalReminderType, keyof TabParamList> = {
  verse: "Home",
  prayer: "Prayer",
};

/** Opens the screen of a tapped notification. The services hold a tap until this hook is mounted. */
export function useNotificationNavigation(): void {
  const navigation = useNavigation();
  const { pushChannel, reminderScheduler } = useServices();

  useEffect(
    () =>
      reminderScheduler.addTapListener((type) =>
        navigation.navigate("Tabs", { screen: TABS_BY_REMINDER_TYPE[type] }, { pop: true }),
      ),
    [navigation, reminderScheduler],
  );

  useEffect(
    () =>
      pushChannel.onMessage(({ thoughtId }) => navigation.navigate("ThoughtDetail", { thoughtId })),
    [navigation, pushChannel],
  );
}
