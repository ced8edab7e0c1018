import type { ReactElement } from "react";

import { Banner } from "src/components/Banner/Banner";
import { GUARD_STATE_MESSAGES } from "src/domain/guard/guardStateTexts";
import { useAppDispatch, useAppSelector } from "src/hooks/store";
import { useAsyncAction } from "src/hooks/useAsyncAction";
import { useServices } from "src/hooks/useServices";
import { openPracticeGate } from "src/redux/gate/openGate";
import { selectGuardState } from "src/redux/guard/guardSlice";
import { configureGuard } from "src/redux/guard/guardThunks";
import type { GuardedAppsForm } from "src/screens/AppsToGuardScreen/useGuardedAppsForm";

interface Props {
  form: GuardedAppsForm;
  onChooseApps: () => void;
}

export function GuardStatusBanner({ form, onChooseApps }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { gateGuard } = useServices();
  const guardState = useAppSelector(selectGuardState);
  const openBatterySettings = useAsyncAction(() => gateGuard.openBatterySettings());
  const message = GUARD_STATE_MESSAGES[guardState];

  const practiceTiming = form.drafts[0]?.timing ?? form.defaultTiming;
  const practiceAction = form.isValid
    ? { title: "Try it", onPress: () => dispatch(openPracticeGate(practiceTiming)) }
    : undefined;

  if (form.hasChanges) {
    return (
      <Banner icon="shield-outline" message="Save to update your gate" action={practiceAction} />
    );
  }
  switch (guardState) {
    case "stopped": {
      const action = { title: "Restart it", onPress: () => void dispatch(configureGuard()) };
      return <Banner tone="error" message={message} action={action} />;
    }
    case "interrupted": {
      return (
        <Banner
          tone="error"
          message={`${message} Let Doorpost use the battery without restriction.`}
          action={{ title: "Open battery settings", onPress: openBatterySettings.run }}
        />
      );
    }
    case "selectionLost": {
      const action = { title: "Choose your apps again", onPress: onChooseApps };
      return <Banner tone="error" message={message} action={action} />;
    }
    case "active": {
      return (
        <Banner tone="success" icon="shield-checkmark" message={message} action={practiceAction} />
      );
    }
    default: {
      return <Banner icon="shield-outline" message={message} action={practiceAction} />;
    }
  }
}
