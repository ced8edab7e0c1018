import { isUtf8 } from "node:buffer";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

import * as v from "valibot";
import { isScalar, parseDocument, Scalar, visit } from "yaml";

import { idSchema } from "contracts/fields";

const MAX_FILE_BYTES = 200_000;

// Files that editors and operating systems create: hidden, lock, backup and thumbnail files.
const IGNORED_FILE_PATTERN = /^[.~#]|(?:~|\.bak)$|^(?:Thumbs\.db|desktop\.ini)$/;

const FREE_TEXT_FIELDS = new Set<unknown>(["title", "source", "text"]);

export interface ContentEntry<Item> {
  item: Item;
  withdrawn: boolean;
}

/** Each error has the form `<filePath>: <field>: <message>`. */
export type ParseResult<Item> =
  ({ success: true } & ContentEntry<Item>) | { success: false; errors: string[] };

type ParseFile<Item> = (filePath: string, fileText: string) => ParseResult<Item>;

interface ContentDirectory<Item> {
  entries: ContentEntry<Item>[];
  errors: string[];
}

/** The fields that are handled alike in every content file. */
export const commonFieldSchemas = {
  id: v.optional(v.never("Remove this field: the id is the file name")),
  withdrawn: v.optional(v.boolean(), false),
};

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Applies `convert` to a string, and reports an error that it throws as an issue of that field. */
export function createConversionSchema<Output>(
  convert: (input: string) => Output,
): v.GenericSchema<string, Output> {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      try {
        return convert(dataset.value);
      } catch (error) {
        addIssue({ message: getErrorMessage(error) });
        // eslint-disable-next-line @typescript-eslint/no-unsafe-never -- valibot discards this value.
        return NEVER;
      }
    }),
  );
}

/** Throws on a syntax error, and on unquoted text that YAML would truncate without an error. */
export function parseYaml(yamlText: string): unknown {
  const document = parseDocument(yamlText);
  const [problem] = [...document.errors, ...document.warnings];
  if (problem !== undefined) {
    throw problem;
  }
  visit(document, {
    Pair(_index, { key, value }) {
      const isFreeText = isScalar(key) && FREE_TEXT_FIELDS.has(key.value);
      if (isFreeText && isScalar(value) && value.type === Scalar.PLAIN && value.comment) {
        throw new Error(
          `${String(key)}: "#${value.comment}" is read as a comment; enclose the value in double quotes`,
        );
      }
    },
  });
  return document.toJS();
}

function describeIssue({ type, expected, received, message }: v.BaseIssue<unknown>): string {
  if (type.endsWith("object") && received === "undefined") {
    return "Missing required field";
  }
  return type === "strict_object" && expected === "never" ? "Unknown field" : message;
}

export function formatIssues(filePath: string, issues: readonly v.BaseIssue<unknown>[]): string[] {
  return issues.map((issue) =>
    [filePath, v.getDotPath(issue), describeIssue(issue)]
      .filter((part) => part !== null)
      .join(": "),
  );
}

function readTextFile(filePath: string, extension: string): string {
  const stats = statSync(filePath);
  if (!stats.isFile() || path.extname(filePath) !== extension) {
    throw new Error(`Expected a file with the extension ${extension}`);
  }
  if (!v.is(idSchema, path.parse(filePath).name)) {
    throw new Error(
      'id: The file name must be at most 128 ASCII letters, digits, "-", "_" or ".", and start with a letter or digit',
    );
  }
  if (stats.size > MAX_FILE_BYTES) {
    throw new Error(`Expected at most ${MAX_FILE_BYTES} bytes, received ${stats.size}`);
  }
  const bytes = readFileSync(filePath);
  if (!isUtf8(bytes)) {
    throw new Error("The encoding is not UTF-8: save the file as UTF-8");
  }
  return new TextDecoder().decode(bytes);
}

/** Parses every file in `directory`, in the order of their names, and collects all errors. */
export function readContentDirectory<Item>(
  directory: string,
  extension: string,
  parseFile: ParseFile<Item>,
): ContentDirectory<Item> {
  const textFileSchema = createConversionSchema((filePath) => readTextFile(filePath, extension));
  const results = readdirSync(directory)
    .filter((fileName) => !IGNORED_FILE_PATTERN.test(fileName))
    .sort((first, second) => first.localeCompare(second, "en", { numeric: true }))
    .map((fileName): ParseResult<Item> => {
      const filePath = path.join(directory, fileName);
      const fileText = v.safeParse(textFileSchema, filePath);
      return fileText.success
        ? parseFile(filePath, fileText.output)
        : { success: false, errors: formatIssues(filePath, fileText.issues) };
    });
  return {
    entries: results.filter((result) => result.success),
    errors: results.flatMap((result) => (result.success ? [] : result.errors)),
  };
}

export function assertNoErrors(errors: readonly string[]): void {
  if (errors.length > 0) {
    throw new Error(errors.join("\n"));
  }
}

export function getActiveItems<Item>(entries: readonly ContentEntry<Item>[]): Item[] {
  return entries.filter(({ withdrawn }) => !withdrawn).map(({ item }) => item);
}
