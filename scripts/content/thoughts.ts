import path from "node:path";

import * as v from "valibot";

import { type Thought, thoughtSchema } from "contracts/content";
import { calendarDateSchema } from "contracts/fields";
import type { ParseResult } from "scripts/content/contentFiles";
import {
  commonFieldSchemas,
  createConversionSchema,
  formatIssues,
} from "scripts/content/fieldValidation";
import { parseYaml } from "scripts/content/parseYaml";
import { expandPlaceholders } from "scripts/content/placeholders";

// The first group includes the opening `---`, so line numbers in YAML errors match the file's.
const FRONT_MATTER_PATTERN = /^(\s*---[ \t]*\n.*?\n)---[ \t]*(?:\n(.*))?$/s;

const PUBLISHED_AT_PATTERN =
  /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d(?::\d\d(?:\.\d{3})?)?) ?(Z|[+-]\d\d:\d\d))?$/;

function parsePublishedAt(text: string): number {
  const [, date = "", time = "00:00", offset = "Z"] = PUBLISHED_AT_PATTERN.exec(text) ?? [];
  const timestamp = Date.parse(`${date}T${time}${offset}`);
  if (!v.is(calendarDateSchema, date) || Number.isNaN(timestamp)) {
    throw new Error(
      `Expected a date (2027-03-28) or a time with a UTC offset (2027-03-28 06:00 -04:00), received "${text}"`,
    );
  }
  return timestamp;
}

function splitFrontMatter(fileText: string): object {
  const [, frontMatter, body = ""] =
    FRONT_MATTER_PATTERN.exec(fileText.replaceAll(/\r\n?/g, "\n")) ?? [];
  const fields = frontMatter === undefined ? null : parseYaml(frontMatter);
  if (typeof fields !== "object" || fields === null) {
    throw new Error('Expected the file to start with "field: value" lines between two "---" lines');
  }
  if ("body" in fields) {
    throw new Error("body: Remove this field: the body is the text after the front matter");
  }
  return { ...fields, body };
}

const { body: bodySchema, publishedAt: timestampSchema } = thoughtSchema.entries;

const sourceFileSchema = v.pipe(
  createConversionSchema(splitFrontMatter),
  v.strictObject({
    ...thoughtSchema.entries,
    ...commonFieldSchemas,
    body: v.pipe(createConversionSchema(expandPlaceholders), bodySchema),
    publishedAt: v.pipe(createConversionSchema(parsePublishedAt), timestampSchema),
  }),
);

/** Parses Markdown with YAML front matter. The id is the base name of `filePath`. */
export function parseThought(filePath: string, fileText: string): ParseResult<Thought> {
  const source = v.safeParse(sourceFileSchema, fileText);
  if (!source.success) {
    return { success: false, errors: formatIssues(filePath, source.issues) };
  }
  const { withdrawn, ...fields } = source.output;
  return { success: true, item: { ...fields, id: path.parse(filePath).name }, withdrawn };
}
