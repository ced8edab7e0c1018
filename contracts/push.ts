import * as v from "valibot";

import { idSchema, timeOfDaySchema, weekdayMaskSchema } from "contracts/fields";
import { parseFixedOffsetMs } from "contracts/timeZones";

/** The Android notification channel of thought pushes. The app creates it before it registers. */
export const THOUGHT_CHANNEL_ID = "thoughts";

export const MAX_THOUGHT_REMINDER_COUNT = 20;

export const PUSH_PLATFORMS = ["ios", "android"] as const;
export type PushPlatform = (typeof PUSH_PLATFORMS)[number];

/** What expo-notifications gives as `notification.request.content.data` on both platforms. */
export const thoughtPushDataSchema = v.object({ thoughtId: idSchema });
export type ThoughtPushData = v.InferOutput<typeof thoughtPushDataSchema>;

function isKnownTimeZone(timeZone: string): boolean {
  if (parseFixedOffsetMs(timeZone) !== undefined) {
    return true;
  }
  try {
    new Intl.DateTimeFormat("en-US", { timeZone });
    return true;
  } catch {
    return false;
  }
}

const thoughtReminderSchema = v.strictObject({ time: timeOfDaySchema, days: weekdayMaskSchema });
export type ThoughtReminder = v.InferOutput<typeof thoughtReminderSchema>;

export const registerInstallationRequestSchema = v.strictObject({
  installationId: idSchema,
  platform: v.picklist(PUSH_PLATFORMS),
  /** The APNs or FCM device token. APNs takes it in a URL path, hence the character set. */
  token: v.pipe(v.string(), v.regex(/^[\w:-]{1,1024}$/)),
  timeZone: v.pipe(
    v.string(),
    v.maxLength(100),
    v.check(isKnownTimeZone, "Expected an IANA time zone name"),
  ),
  /** The enabled reminders of type `thought`. */
  reminders: v.pipe(v.array(thoughtReminderSchema), v.maxLength(MAX_THOUGHT_REMINDER_COUNT)),
});
export type InstallationRegistration = v.InferOutput<typeof registerInstallationRequestSchema>;

export const unregisterInstallationRequestSchema = v.strictObject({ installationId: idSchema });
