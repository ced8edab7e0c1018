import type { ReactElement } from "react";

import { UNLOCK_WINDOW_MIN_RANGE, WAIT_SECONDS_RANGE } from "contracts/rows";
import { ListDivider } from "src/components/ListSection/ListDivider";
import { Stepper } from "src/components/Stepper/Stepper";
import { type GateTiming, validateGateTiming } from "src/domain/gate/gateTiming";

interface Props {
  timing: GateTiming;
  onChange: (timing: GateTiming) => void;
}

export function GateTimingFields({ timing, onChange }: Props): ReactElement {
  const errors = validateGateTiming(timing);
  return (
    <>
      <Stepper
        label="Wait before Continue"
        unit="s"
        value={timing.waitSeconds}
        range={WAIT_SECONDS_RANGE}
        error={errors.waitSeconds}
        onChange={(waitSeconds) => onChange({ ...timing, waitSeconds })}
      />
      <ListDivider />
      <Stepper
        label="Stay open for"
        unit="min"
        value={timing.unlockWindowMin}
        range={UNLOCK_WINDOW_MIN_RANGE}
        error={errors.unlockWindowMin}
        onChange={(unlockWindowMin) => onChange({ ...timing, unlockWindowMin })}
      />
    </>
  );
}
