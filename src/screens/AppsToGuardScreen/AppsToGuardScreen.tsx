import { type ReactElement, useState } from "react";

import { Banner } from "src/components/Banner/Banner";
import { Button } from "src/components/Button/Button";
import { DiscardChangesGuard } from "src/components/DiscardChangesGuard/DiscardChangesGuard";
import { Screen } from "src/components/Screen/Screen";
import { ScreenHeader } from "src/components/ScreenHeader/ScreenHeader";
import { hasAllPermissions } from "src/domain/guard/guardState";
import { useAppDispatch, useAppSelector } from "src/hooks/store";
import { useAsyncAction } from "src/hooks/useAsyncAction";
import { useLeaveAfterSave } from "src/hooks/useLeaveAfterSave";
import { useServices } from "src/hooks/useServices";
import type { RootScreenProps } from "src/navigation/routes";
import { selectGateStatus } from "src/redux/guard/guardSlice";
import { saveGuardedApps } from "src/redux/guard/guardThunks";
import { GuardedAppsContent } from "src/screens/AppsToGuardScreen/GuardedAppsContent";
import { InstalledAppPicker } from "src/screens/AppsToGuardScreen/InstalledAppPicker";
import { useGuardedAppsForm } from "src/screens/AppsToGuardScreen/useGuardedAppsForm";
import { useInstalledApps } from "src/screens/AppsToGuardScreen/useInstalledApps";
import { MAX_SYSTEM_PICKER_APP_COUNT } from "src/services/gateGuard/GateGuard";

export function AppsToGuardScreen({ navigation }: RootScreenProps<"AppsToGuard">): ReactElement {
  const dispatch = useAppDispatch();
  const { gateGuard, haptics } = useServices();
  const status = useAppSelector(selectGateStatus);
  const usesSystemPicker = status?.selectionMode === "systemPicker";
  const hasPermissions = hasAllPermissions(status);
  const form = useGuardedAppsForm();
  const installedApps = useInstalledApps();
  const { isSaved, markSaved } = useLeaveAfterSave();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const excessAppCount = usesSystemPicker ? form.drafts.length - MAX_SYSTEM_PICKER_APP_COUNT : 0;

  const pickApps = useAsyncAction(async () => {
    const tokens = await gateGuard.presentAppPicker(
      form.drafts.map((draft) => draft.platformToken),
    );
    if (tokens) {
      form.selectApps(tokens.map((platformToken) => ({ platformToken, label: "" })));
    }
  });

  const save = useAsyncAction(async () => {
    await dispatch(saveGuardedApps(form.drafts, form.defaultTiming));
    haptics.playSuccess();
    markSaved();
  });

  const footer = (
    <>
      {excessAppCount > 0 && (
        <Banner
          tone="error"
          message={`iPhone can guard up to ${MAX_SYSTEM_PICKER_APP_COUNT} apps. Remove ${excessAppCount} to save.`}
        />
      )}
      {pickApps.hasFailed && (
        <Banner tone="error" message="The app picker couldn’t open. Please try again." />
      )}
      {save.hasFailed && (
        <Banner
          tone="error"
          message="Your changes couldn’t be saved. They’re still here, so try again."
        />
      )}
      {((hasPermissions && form.drafts.length > 0) || form.hasChanges) && (
        <Button
          title={save.hasFailed ? "Retry" : "Save"}
          disabled={!form.isValid || excessAppCount > 0}
          isLoading={save.isRunning}
          onPress={save.run}
        />
      )}
    </>
  );

  return (
    <>
      {form.hasChanges && !isSaved && <DiscardChangesGuard />}
      {isPickerOpen ? (
        <InstalledAppPicker
          installedApps={installedApps}
          initialSelection={form.drafts}
          onDone={(apps) => {
            form.selectApps(apps);
            setIsPickerOpen(false);
          }}
        />
      ) : (
        <Screen
          header={<ScreenHeader title="Apps to guard" onBack={() => navigation.goBack()} />}
          footer={footer}
        >
          <GuardedAppsContent
            form={form}
            installedApps={installedApps.apps}
            onChooseApps={usesSystemPicker ? pickApps.run : () => setIsPickerOpen(true)}
          />
        </Screen>
      )}
    </>
  );
}
