import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { useAppSelector } from "src/hooks/store";
import type { RootStackParamList } from "src/navigation/routes";
import { TabNavigator } from "src/navigation/TabNavigator";
import { useAccountRedirect } from "src/navigation/useAccountRedirect";
import { selectSettings } from "src/redux/settings/settingsSlice";
import { AboutScreen } from "src/screens/AboutScreen/AboutScreen";
import { AccountScreen } from "src/screens/AccountScreen/AccountScreen";
import { AppsToGuardScreen } from "src/screens/AppsToGuardScreen/AppsToGuardScreen";
import { DeleteAccountScreen } from "src/screens/DeleteAccountScreen/DeleteAccountScreen";
import { GateOptionsScreen } from "src/screens/GateOptionsScreen/GateOptionsScreen";
import { ImportScreen } from "src/screens/ImportScreen/ImportScreen";
import { JournalEditorScreen } from "src/screens/JournalEditorScreen/JournalEditorScreen";
import { PrivacyPolicyScreen, TermsScreen } from "src/screens/LegalScreens/LegalScreens";
import { OnboardingScreen } from "src/screens/OnboardingScreen/OnboardingScreen";
import { PaywallScreen } from "src/screens/PaywallScreen/PaywallScreen";
import { PrayerListScreen } from "src/screens/PrayerListScreen/PrayerListScreen";
import { PrayerRequestEditorScreen } from "src/screens/PrayerRequestEditorScreen/PrayerRequestEditorScreen";
import { PrayerSessionScreen } from "src/screens/PrayerSessionScreen/PrayerSessionScreen";
import { QuietHoursEditorScreen } from "src/screens/QuietHoursEditorScreen/QuietHoursEditorScreen";
import { ReminderEditorScreen } from "src/screens/ReminderEditorScreen/ReminderEditorScreen";
import { RemindersScreen } from "src/screens/RemindersScreen/RemindersScreen";
import { SubscriptionScreen } from "src/screens/SubscriptionScreen/SubscriptionScreen";
import { ThoughtDetailScreen } from "src/screens/ThoughtDetailScreen/ThoughtDetailScreen";
import { TranslationScreen } from "src/screens/TranslationScreen/TranslationScreen";
import { WeeklyReviewScreen } from "src/screens/WeeklyReviewScreen/WeeklyReviewScreen";
import { YourDataScreen } from "src/screens/YourDataScreen/YourDataScreen";

const Stack = createNativeStackNavigator<RootStackParamList>();

/** No screen uses a modal presentation: on iOS it would cover the Gate. */
export function RootNavigator(): ReactElement {
  const hasCompletedOnboarding = useAppSelector(
    (state) => selectSettings(state).hasCompletedOnboarding,
  );
  useAccountRedirect();

  return (
    <Stack.Navigator
      initialRouteName={hasCompletedOnboarding ? "Tabs" : "Onboarding"}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="AppsToGuard" component={AppsToGuardScreen} />
      <Stack.Screen name="Translation" component={TranslationScreen} />
      <Stack.Screen name="YourData" component={YourDataScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="PrivacyPolicy" component={PrivacyPolicyScreen} />
      <Stack.Screen name="Terms" component={TermsScreen} />
      <Stack.Screen name="JournalEditor" component={JournalEditorScreen} />
      <Stack.Screen name="ThoughtDetail" component={ThoughtDetailScreen} />
      <Stack.Screen
        name="Paywall"
        component={PaywallScreen}
        options={{ animation: "slide_from_bottom" }}
      />
      <Stack.Screen name="Subscription" component={SubscriptionScreen} />
      <Stack.Screen name="GateOptions" component={GateOptionsScreen} />
      <Stack.Screen name="QuietHoursEditor" component={QuietHoursEditorScreen} />
      <Stack.Screen name="WeeklyReview" component={WeeklyReviewScreen} />
      <Stack.Screen name="PrayerList" component={PrayerListScreen} />
      <Stack.Screen name="PrayerRequestEditor" component={PrayerRequestEditorScreen} />
      <Stack.Screen
        name="PrayerSession"
        component={PrayerSessionScreen}
        options={{ animation: "fade", gestureEnabled: false }}
      />
      <Stack.Screen name="Reminders" component={RemindersScreen} />
      <Stack.Screen name="ReminderEditor" component={ReminderEditorScreen} />
    </Stack.Navigator>
  );
}
