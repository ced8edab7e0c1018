import type { ReactElement } from "react";

import { Banner } from "src/components/Banner/Banner";
import { Button } from "src/components/Button/Button";
import { EmptyState } from "src/components/EmptyState/EmptyState";
import { ACTION_FAILED_MESSAGE } from "src/domain/failureTexts";
import { PERMISSION_TEXTS } from "src/domain/guard/permissionTexts";
import { useAppDispatch } from "src/hooks/store";
import { useAsyncAction } from "src/hooks/useAsyncAction";
import { useServices } from "src/hooks/useServices";
import { requestGatePermission } from "src/redux/guard/guardThunks";
import type { GatePermissionStatus } from "src/services/gateGuard/GateGuard";

export function PermissionRequest({ permission, state }: GatePermissionStatus): ReactElement {
  const dispatch = useAppDispatch();
  const { gateGuard } = useServices();
  const { title, explanation, privacyNote, requestTitle } = PERMISSION_TEXTS[permission];
  const requestPermission = useAsyncAction(() => dispatch(requestGatePermission(permission)));
  const openSettings = useAsyncAction(() => gateGuard.openPermissionSettings(permission));
  const isDenied = state === "denied";

  return (
    <>
      <EmptyState icon="shield" title={title} message={explanation} />
      {privacyNote && <Banner icon="lock-closed" message={privacyNote} />}
      {(requestPermission.hasFailed || openSettings.hasFailed) && (
        <Banner tone="error" message={ACTION_FAILED_MESSAGE} />
      )}
      {isDenied ? (
        <Button title="Open settings" onPress={openSettings.run} />
      ) : (
        <Button title={requestTitle} onPress={requestPermission.run} />
      )}
      {/* iOS can show its Screen Time prompt again after a denial. */}
      {isDenied && permission === "screenTime" && (
        <Button variant="text" size="small" title="Ask me again" onPress={requestPermission.run} />
      )}
    </>
  );
}
