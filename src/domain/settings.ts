import * as v from "valibot";

import { TRANSLATIONS } from "contracts/content";
import { unlockWindowMinSchema, waitSecondsSchema } from "contracts/rows";
import { DEFAULT_GATE_TIMING } from "src/domain/gate/gateTiming";

export const THEME_PREFERENCES = ["system", "light", "dark"] as const;

/** Every field has a default, so settings that were stored before a field existed stay valid. */
export const settingsSchema = v.object({
  hasCompletedOnboarding: v.optional(v.boolean(), false),
  acknowledgedInvalidKeys: v.optional(v.array(v.string()), []),
  translation: v.optional(v.picklist(TRANSLATIONS), "WEB"),
  theme: v.optional(v.picklist(THEME_PREFERENCES), "system"),
  isReadAloudEnabled: v.optional(v.boolean(), false),
  defaultGateTiming: v.optional(
    v.object({ waitSeconds: waitSecondsSchema, unlockWindowMin: unlockWindowMinSchema }),
    DEFAULT_GATE_TIMING,
  ),
  isDailyPrayerRequired: v.optional(v.boolean(), false),
  showsPrayerRequestsAtGate: v.optional(v.boolean(), false),
  waitIncrementSeconds: v.optional(waitSecondsSchema, 0),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = v.parse(settingsSchema, {});

/** Returns the valid fields of stored settings that failed validation, and defaults for the rest. */
export function recoverSettings(storedFields: Record<string, unknown>): Settings {
  const validEntries = Object.entries(settingsSchema.entries)
    .filter(([name, schema]) => name in storedFields && v.is(schema, storedFields[name]))
    .map(([name]) => [name, storedFields[name]] as const);
  // The end of onboarding is the first write of the settings.
  return v.parse(settingsSchema, {
    hasCompletedOnboarding: true,
    ...Object.fromEntries(validEntries),
  });
}
