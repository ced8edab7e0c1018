import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { useAppSelector } from "src/hooks/store";
import type { RootStackParamList } from "src/navigation/routes";
import { TabNavigator } from "src/navigation/TabNavigator";
import { selectSettings } from "src/redux/settings/settingsSlice";
import { AppsToGuardScreen } from "src/screens/AppsToGuardScreen/AppsToGuardScreen";
import { OnboardingScreen } from "src/screens/OnboardingScreen/OnboardingScreen";
import { TranslationScreen } from "src/screens/TranslationScreen/TranslationScreen";

const Stack = createNativeStackNavigator<RootStackParamList>();

/** No screen uses a modal presentation: on iOS it would cover the Gate. */
export function RootNavigator(): ReactElement {
  const hasCompletedOnboarding = useAppSelector(
    (state) => selectSettings(state).hasCompletedOnboarding,
  );

  return (
    <Stack.Navigator
      initialRouteName={hasCompletedOnboarding ? "Tabs" : "Onboarding"}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="AppsToGuard" component={AppsToGuardScreen} />
      <Stack.Screen name="Translation" component={TranslationScreen} />
    </Stack.Navigator>
  );
}
