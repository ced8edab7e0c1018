import * as v from "valibot";

import { createIntegerSchema, idSchema, timestampSchema } from "contracts/fields";
import { type GateSchedule, UNLOCK_WINDOW_MIN_RANGE } from "contracts/rows";
import { getUnlockSeconds } from "src/domain/gate/gatePolicy";
import { listQuietPeriods } from "src/domain/gate/quietHours";

/** No row id contains this character. */
const REVISION_SEPARATOR = "#";

const unlockWindowSchema = v.object({
  grantedAt: timestampSchema,
  /** 0 once the window is revoked. */
  unlockSeconds: createIntegerSchema(0, UNLOCK_WINDOW_MIN_RANGE.maximum * 60),
  /** The number of this app's windows that have been revoked. */
  revision: createIntegerSchema(0, Number.MAX_SAFE_INTEGER),
});

/** The latest window of each app, by row id. */
export const unlockWindowsSchema = v.record(idSchema, unlockWindowSchema);

export type UnlockWindow = v.InferOutput<typeof unlockWindowSchema>;
export type UnlockWindows = v.InferOutput<typeof unlockWindowsSchema>;

/** The native guard keys windows by app id, so an app with a new revision has no window there. */
export function getNativeAppId(appId: string, windows: UnlockWindows): string {
  const revision = windows[appId]?.revision ?? 0;
  return revision === 0 ? appId : `${appId}${REVISION_SEPARATOR}${revision}`;
}

/** The inverse of `getNativeAppId`. */
export function getAppRowId(nativeAppId: string): string {
  return nativeAppId.split(REVISION_SEPARATOR)[0] ?? nativeAppId;
}

/** Whether a window is open at `now` and longer than `schedules` would have granted. */
export function violatesQuietHours(
  { grantedAt, unlockSeconds }: UnlockWindow,
  schedules: GateSchedule[],
  now: number,
  timeZone: string,
): boolean {
  if (now >= grantedAt + unlockSeconds * 1000) {
    return false;
  }
  const quietPeriods = listQuietPeriods(schedules, grantedAt, timeZone);
  return unlockSeconds > getUnlockSeconds(UNLOCK_WINDOW_MIN_RANGE.maximum, quietPeriods, grantedAt);
}
