import type { ReactElement } from "react";

import { getMissingPermissions } from "src/domain/guard/guardState";
import { PERMISSION_TEXTS } from "src/domain/guard/permissionTexts";
import { useAppDispatch, useAppSelector } from "src/hooks/store";
import { useAsyncAction } from "src/hooks/useAsyncAction";
import { selectGateStatus } from "src/redux/guard/guardSlice";
import { requestGatePermission } from "src/redux/guard/guardThunks";
import { OnboardingPage, type PageProps } from "src/screens/OnboardingScreen/OnboardingPage";
import type { GatePermission } from "src/services/gateGuard/GateGuard";

interface Props extends PageProps {
  onNext: () => void;
}

/** Explains and requests each missing permission in turn. */
export function GatePermissionPage({ onNext, ...pageProps }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectGateStatus);
  const requestPermission = useAsyncAction((permission: GatePermission) =>
    dispatch(requestGatePermission(permission)),
  );
  const permission = status && getMissingPermissions(status)[0];

  if (!permission) {
    return (
      <OnboardingPage
        {...pageProps}
        timeOfDay="dawn"
        icon={status ? "shield-checkmark" : "shield"}
        title={status ? "The door is ready" : "Your gate comes next"}
        message={
          status
            ? "Doorpost has what it needs. In a moment you’ll choose which apps to guard."
            : "You can choose the apps to guard from Home whenever you like."
        }
        action={{ title: "Continue", onPress: onNext }}
      />
    );
  }

  const { title, explanation, privacyNote, requestTitle } = PERMISSION_TEXTS[permission];
  return (
    <OnboardingPage
      {...pageProps}
      hasError={pageProps.hasError || requestPermission.hasFailed}
      timeOfDay="dawn"
      icon="shield"
      title={title}
      message={explanation}
      privacyNote={privacyNote}
      action={{ title: requestTitle, onPress: () => requestPermission.run(permission) }}
      onDecline={onNext}
    />
  );
}
