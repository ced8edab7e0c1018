import * as v from "valibot";

import {
  type GuardedApp,
  UNLOCK_WINDOW_MIN_RANGE,
  unlockWindowMinSchema,
  WAIT_SECONDS_RANGE,
  waitSecondsSchema,
} from "contracts/rows";

export type GateTiming = Pick<GuardedApp, "waitSeconds" | "unlockWindowMin">;
type GateTimingErrors = Partial<Record<keyof GateTiming, string>>;

export const DEFAULT_GATE_TIMING: GateTiming = { waitSeconds: 5, unlockWindowMin: 10 };

export function validateGateTiming({ waitSeconds, unlockWindowMin }: GateTiming): GateTimingErrors {
  const errors: GateTimingErrors = {};
  if (!v.is(waitSecondsSchema, waitSeconds)) {
    const { minimum, maximum } = WAIT_SECONDS_RANGE;
    errors.waitSeconds = `Choose ${minimum} to ${maximum} seconds.`;
  }
  if (!v.is(unlockWindowMinSchema, unlockWindowMin)) {
    const { minimum, maximum } = UNLOCK_WINDOW_MIN_RANGE;
    errors.unlockWindowMin = `Choose ${minimum} to ${maximum} minutes.`;
  }
  return errors;
}

export function isValidGateTiming(timing: GateTiming): boolean {
  return Object.keys(validateGateTiming(timing)).length === 0;
}
