import * as v from "valibot";

import { createIntegerSchema, createTextSchema, idSchema, timestampSchema } from "contracts/fields";

export const TRANSLATIONS = ["WEB", "KJV"] as const;
export type Translation = (typeof TRANSLATIONS)[number];

export interface Verse {
  /** `<referenceId>.<translation>`, such as `Matthew.11.28.WEB`. */
  id: string;
  /** As displayed, such as `Matthew 11:28`. */
  reference: string;
  text: string;
  translation: Translation;
  /** Day of the year, 1 to 366. */
  dayIndex: number;
}

/** Returns the translation-independent id of a reference: `1 John 4:7-8` gives `1John.4.7-8`. */
export function getReferenceId(reference: string): string {
  return reference.replace(/ (\d+):/, ".$1.").replaceAll(" ", "");
}

export const PRAYER_FOCUSES = ["focus", "thanks", "confession", "intercession"] as const;
export type PrayerFocus = (typeof PRAYER_FOCUSES)[number];

export const PRAYER_MINUTES = [2, 5, 10, 20] as const;
export type PrayerMinutes = (typeof PRAYER_MINUTES)[number];

const passageTextSchema = createTextSchema(1, 1000);

const prayerStepSchema = v.strictObject({
  text: createTextSchema(1, 500),
  seconds: createIntegerSchema(5, 1200),
  scripture: v.optional(
    v.strictObject({
      reference: createTextSchema(1, 100),
      text: v.strictObject({ WEB: passageTextSchema, KJV: passageTextSchema }),
    }),
  ),
  /** The number of the user's prayer requests that this step names. */
  requestCount: v.optional(createIntegerSchema(1, 5)),
});
export type PrayerStep = v.InferOutput<typeof prayerStepSchema>;

export const prayerSessionSchema = v.pipe(
  v.strictObject({
    id: idSchema,
    title: createTextSchema(1, 80),
    focus: v.picklist(PRAYER_FOCUSES),
    minutes: v.picklist(PRAYER_MINUTES),
    steps: v.pipe(v.array(prayerStepSchema), v.minLength(1), v.maxLength(40)),
    premium: v.boolean(),
  }),
  v.forward(
    v.check(
      ({ steps, minutes }) => steps.reduce((sum, step) => sum + step.seconds, 0) === minutes * 60,
      "The seconds of all steps must add up to minutes * 60",
    ),
    ["steps"],
  ),
);
export type PrayerSession = v.InferOutput<typeof prayerSessionSchema>;

export const THOUGHT_TYPES = ["quote", "story", "reflection", "sermon_excerpt"] as const;
export type ThoughtType = (typeof THOUGHT_TYPES)[number];

export const thoughtSchema = v.strictObject({
  id: idSchema,
  type: v.picklist(THOUGHT_TYPES),
  title: createTextSchema(1, 120),
  /** Markdown. */
  body: createTextSchema(1, 20_000),
  source: createTextSchema(1, 200),
  premium: v.boolean(),
  publishedAt: timestampSchema,
});
export type Thought = v.InferOutput<typeof thoughtSchema>;

/** The fields of a premium thought that a caller without premium receives. */
export const lockedThoughtSchema = v.pick(thoughtSchema, ["id", "type", "title", "publishedAt"]);
export type LockedThought = v.InferOutput<typeof lockedThoughtSchema>;
