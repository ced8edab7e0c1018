import { type ReactElement, useState } from "react";

import { hasAllPermissions } from "src/domain/guard/guardState";
import { useAppDispatch, useAppSelector } from "src/hooks/store";
import { useAsyncAction } from "src/hooks/useAsyncAction";
import { useServices } from "src/hooks/useServices";
import type { RootScreenProps } from "src/navigation/routes";
import { selectGateStatus } from "src/redux/guard/guardSlice";
import { updateSettings } from "src/redux/settings/settingsThunks";
import { GatePermissionPage } from "src/screens/OnboardingScreen/GatePermissionPage";
import { OnboardingPage } from "src/screens/OnboardingScreen/OnboardingPage";

export function OnboardingScreen({ navigation }: RootScreenProps<"Onboarding">): ReactElement {
  const dispatch = useAppDispatch();
  const { notificationPermission } = useServices();
  const gateStatus = useAppSelector(selectGateStatus);
  const [pageIndex, setPageIndex] = useState(0);
  const canGuardApps = hasAllPermissions(gateStatus);

  async function completeOnboarding(): Promise<void> {
    await dispatch(updateSettings({ hasCompletedOnboarding: true }));
    navigation.reset({
      routes: canGuardApps ? [{ name: "Tabs" }, { name: "AppsToGuard" }] : [{ name: "Tabs" }],
    });
  }

  const skip = useAsyncAction(completeOnboarding);
  const allowNotifications = useAsyncAction(async () => {
    await notificationPermission.request();
    await completeOnboarding();
  });

  const pageProps = {
    pageIndex,
    onBack: pageIndex > 0 ? () => setPageIndex(pageIndex - 1) : undefined,
    onSkip: skip.run,
    hasError: skip.hasFailed || allowNotifications.hasFailed,
  };

  if (pageIndex === 0) {
    return (
      <OnboardingPage
        {...pageProps}
        timeOfDay="day"
        title="A moment with God before the scroll"
        message="Choose the apps that pull at you. Doorpost meets you there with a verse and a short prayer."
        action={{ title: "Continue", onPress: () => setPageIndex(1) }}
      />
    );
  }
  if (pageIndex === 1) {
    return <GatePermissionPage {...pageProps} onNext={() => setPageIndex(2)} />;
  }
  return (
    <OnboardingPage
      {...pageProps}
      timeOfDay="dusk"
      icon="notifications"
      title="A gentle invitation, when you want one"
      message={
        gateStatus?.selectionMode === "systemPicker"
          ? "Notifications bring the reminders you set, and lead you from a guarded app to your verse. Doorpost never nags."
          : "Notifications bring only the reminders you set, at the times you choose. Doorpost never nags."
      }
      action={{ title: "Allow notifications", onPress: allowNotifications.run }}
      onDecline={skip.run}
    />
  );
}
