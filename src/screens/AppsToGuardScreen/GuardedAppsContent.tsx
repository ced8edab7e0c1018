import type { ReactElement } from "react";

import { EmptyState } from "src/components/EmptyState/EmptyState";
import { GateTimingFields } from "src/components/GateTimingFields/GateTimingFields";
import { ListRow } from "src/components/ListRow/ListRow";
import { ListSection } from "src/components/ListSection/ListSection";
import { LoadingState } from "src/components/LoadingState/LoadingState";
import { RetryState } from "src/components/RetryState/RetryState";
import { useAppDispatch, useAppSelector } from "src/hooks/store";
import { selectGateStatus, selectHasGuardError } from "src/redux/guard/guardSlice";
import { configureGuard } from "src/redux/guard/guardThunks";
import { GuardedAppRow } from "src/screens/AppsToGuardScreen/GuardedAppRow";
import { GuardStatusBanner } from "src/screens/AppsToGuardScreen/GuardStatusBanner";
import { PermissionRequest } from "src/screens/AppsToGuardScreen/PermissionRequest";
import type { GuardedAppsForm } from "src/screens/AppsToGuardScreen/useGuardedAppsForm";
import type { InstalledApp } from "src/services/gateGuard/GateGuard";

interface Props {
  form: GuardedAppsForm;
  installedApps: InstalledApp[];
  onChooseApps: () => void;
}

export function GuardedAppsContent({ form, installedApps, onChooseApps }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectGateStatus);
  const hasGuardError = useAppSelector(selectHasGuardError);

  if (!status) {
    return hasGuardError ? (
      <RetryState
        title="The gate isn’t responding"
        message="If trying again doesn’t help, restart your phone."
        onRetry={() => void dispatch(configureGuard())}
      />
    ) : (
      <LoadingState message="Checking your gate…" />
    );
  }

  const appRows = form.drafts.map((draft) => (
    <GuardedAppRow
      key={draft.platformToken}
      draft={draft}
      timing={draft.timing ?? form.defaultTiming}
      iconUri={installedApps.find((app) => app.platformToken === draft.platformToken)?.iconUri}
      onChange={form.updateDraft}
      onRemove={() => form.removeDraft(draft)}
    />
  ));

  const missingPermission = status.permissions.find(({ state }) => state !== "granted");
  if (missingPermission) {
    return (
      <>
        <PermissionRequest {...missingPermission} />
        {appRows.length > 0 && <ListSection title="Not guarded until then">{appRows}</ListSection>}
      </>
    );
  }

  if (form.drafts.length === 0 && form.isValid) {
    return (
      <EmptyState
        icon="apps"
        title="Which apps pull at you?"
        message="Choose them, and a verse will meet you each time you reach for one."
        action={{ title: "Choose apps", onPress: onChooseApps }}
      />
    );
  }

  return (
    <>
      <GuardStatusBanner form={form} onChooseApps={onChooseApps} />
      <ListSection>
        {appRows}
        <ListRow variant="action" icon="add" title="Choose apps" onPress={onChooseApps} />
      </ListSection>
      <ListSection title="For apps you add later">
        <GateTimingFields timing={form.defaultTiming} onChange={form.setDefaultTiming} />
      </ListSection>
    </>
  );
}
