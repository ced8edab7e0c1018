import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import * as v from "valibot";
import { parse as parseYaml } from "yaml";

import { type PrayerSession, prayerSessionSchema } from "contracts/content";
import { getPassageText } from "scripts/content/scripture";

const FILE_EXTENSION = ".yaml";

export type PrayerSessionParseResult =
  { success: true; session: PrayerSession } | { success: false; errors: string[] };

/** Applies `convert` to a string, and reports an error that it throws as an issue of that field. */
function createConversionSchema(
  convert: (input: string) => unknown,
): v.GenericSchema<string, unknown> {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      try {
        return convert(dataset.value);
      } catch (error) {
        addIssue({ message: error instanceof Error ? error.message : String(error) });
        return NEVER;
      }
    }),
  );
}

const scriptureSchema = createConversionSchema((reference) => ({
  reference,
  text: { WEB: getPassageText(reference, "WEB"), KJV: getPassageText(reference, "KJV") },
}));

// Covers only what differs from a PrayerSession. prayerSessionSchema validates the other fields.
const sourceFileSchema = v.pipe(
  createConversionSchema((fileText) => parseYaml(fileText)),
  v.looseObject({
    id: v.optional(v.never("Remove this field: the id is the file name")),
    steps: v.array(v.looseObject({ scripture: v.optional(scriptureSchema) })),
  }),
);

function formatIssues(filePath: string, issues: readonly v.BaseIssue<unknown>[]): string[] {
  return issues.map((issue) =>
    [filePath, v.getDotPath(issue), issue.message].filter((part) => part !== null).join(": "),
  );
}

/**
 * Parses the YAML of one session and resolves each step's `scripture` reference. The id is the base
 * name of `filePath`. Each error has the form `<filePath>: <field>: <message>`.
 */
export function parsePrayerSession(filePath: string, fileText: string): PrayerSessionParseResult {
  const source = v.safeParse(sourceFileSchema, fileText);
  if (!source.success) {
    return { success: false, errors: formatIssues(filePath, source.issues) };
  }
  const session = v.safeParse(prayerSessionSchema, {
    ...source.output,
    id: path.parse(filePath).name,
  });
  return session.success
    ? { success: true, session: session.output }
    : { success: false, errors: formatIssues(filePath, session.issues) };
}

/** Reads every session file in `directory`. Throws one error that lists all invalid fields. */
export function readPrayerSessions(directory: string): PrayerSession[] {
  const results = readdirSync(directory)
    .filter((fileName) => fileName.endsWith(FILE_EXTENSION))
    .sort((first, second) => first.localeCompare(second, "en", { numeric: true }))
    .map((fileName) => path.join(directory, fileName))
    .map((filePath) => parsePrayerSession(filePath, readFileSync(filePath, "utf8")));

  const errors = results.flatMap((result) => (result.success ? [] : result.errors));
  if (errors.length > 0) {
    throw new Error(errors.join("\n"));
  }
  return results.flatMap((result) => (result.success ? [result.session] : []));
}
