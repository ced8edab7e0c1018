import path from "node:path";

import * as v from "valibot";

import { type PrayerSession, prayerSessionSchema } from "contracts/content";
import {
  assertNoErrors,
  getActiveItems,
  type ParseResult,
  readContentDirectory,
} from "scripts/content/contentFiles";
import {
  commonFieldSchemas,
  createConversionSchema,
  formatIssues,
} from "scripts/content/fieldValidation";
import { parseYaml } from "scripts/content/parseYaml";
import { getPassageText } from "scripts/content/scripture";

const scriptureSchema = createConversionSchema((reference) => ({
  reference,
  text: { WEB: getPassageText(reference, "WEB"), KJV: getPassageText(reference, "KJV") },
}));

// Covers only what differs from a PrayerSession. prayerSessionSchema validates the other fields.
const sourceFileSchema = v.pipe(
  createConversionSchema(parseYaml),
  v.looseObject({
    ...commonFieldSchemas,
    steps: v.array(v.looseObject({ scripture: v.optional(scriptureSchema) })),
  }),
);

/**
 * Parses the YAML of one session and resolves each step's `scripture` reference. The id is the base
 * name of `filePath`.
 */
export function parsePrayerSession(filePath: string, fileText: string): ParseResult<PrayerSession> {
  const source = v.safeParse(sourceFileSchema, fileText);
  if (!source.success) {
    return { success: false, errors: formatIssues(filePath, source.issues) };
  }
  const { withdrawn, ...fields } = source.output;
  const session = v.safeParse(prayerSessionSchema, { ...fields, id: path.parse(filePath).name });
  return session.success
    ? { success: true, item: session.output, withdrawn }
    : { success: false, errors: formatIssues(filePath, session.issues) };
}

/** Reads every session file in `directory`. Throws one error that lists all invalid fields. */
export function readPrayerSessions(directory: string): PrayerSession[] {
  const { entries, errors } = readContentDirectory(directory, ".yaml", parsePrayerSession);
  assertNoErrors(errors);
  return getActiveItems(entries);
}
