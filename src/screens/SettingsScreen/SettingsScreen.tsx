import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ListRow } from "src/components/ListRow/ListRow";
import { ListSection } from "src/components/ListSection/ListSection";
import { Screen } from "src/components/Screen/Screen";
import { ScreenHeader } from "src/components/ScreenHeader/ScreenHeader";
import { formatCount } from "src/domain/formatting";
import { useAppSelector } from "src/hooks/store";
import { selectSignedInUser } from "src/redux/auth/authSlice";
import { selectHasPremium } from "src/redux/entitlement/entitlementSlice";
import { selectEnabledApps } from "src/redux/guard/guardSlice";
import { selectTranslation } from "src/redux/settings/settingsSlice";
import { JournalLockRow } from "src/screens/SettingsScreen/JournalLockRow";
import { ThemeRow } from "src/screens/SettingsScreen/ThemeRow";

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const user = useAppSelector(selectSignedInUser);
  const hasPremium = useAppSelector(selectHasPremium);
  const enabledAppCount = useAppSelector((state) => selectEnabledApps(state).length);
  const translation = useAppSelector(selectTranslation);

  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <ListSection>
        <ListRow
          icon="person-circle-outline"
          title="Account"
          subtitle={user ? (user.email ?? "Signed in") : "Signed out"}
          onPress={() => navigation.navigate("Account")}
        />
        <ListRow
          icon="library-outline"
          title="Premium"
          value={hasPremium ? "Active" : undefined}
          onPress={() => navigation.navigate("Subscription")}
        />
      </ListSection>

      <ListSection title="Your gate">
        <ListRow
          icon="apps-outline"
          title="Apps to guard"
          value={enabledAppCount > 0 ? formatCount(enabledAppCount, "app") : "None"}
          onPress={() => navigation.navigate("AppsToGuard")}
        />
        <ListRow
          icon="hourglass-outline"
          title="Gate options"
          onPress={() => navigation.navigate("GateOptions")}
        />
      </ListSection>

      <ListSection title="Quiet time">
        <ListRow
          icon="notifications-outline"
          title="Reminders"
          onPress={() => navigation.navigate("Reminders")}
        />
        <ListRow
          icon="book-outline"
          title="Bible translation"
          value={translation}
          onPress={() => navigation.navigate("Translation")}
        />
        <ThemeRow />
      </ListSection>

      <ListSection title="Privacy">
        <JournalLockRow />
        <ListRow
          icon="archive-outline"
          title="Your data"
          subtitle="Export, import or delete"
          onPress={() => navigation.navigate("YourData")}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title="Privacy policy"
          onPress={() => navigation.navigate("PrivacyPolicy")}
        />
      </ListSection>

      <ListSection>
        <ListRow
          icon="information-circle-outline"
          title="About Doorpost"
          onPress={() => navigation.navigate("About")}
        />
      </ListSection>
    </Screen>
  );
}
