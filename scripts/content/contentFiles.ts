import { isUtf8 } from "node:buffer";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

import * as v from "valibot";

import { idSchema } from "contracts/fields";
import { createConversionSchema, formatIssues } from "scripts/content/fieldValidation";

const MAX_FILE_BYTES = 200_000;

// Files that editors and operating systems create: hidden, lock, backup and thumbnail files.
const IGNORED_FILE_PATTERN = /^[.~#]|(?:~|\.bak)$|^(?:Thumbs\.db|desktop\.ini)$/;

export interface ContentEntry<Item> {
  item: Item;
  withdrawn: boolean;
}

/** Each error has the form `<filePath>: <field>: <message>`. */
export type ParseResult<Item> =
  ({ success: true } & ContentEntry<Item>) | { success: false; errors: string[] };

type ParseFile<Item> = (filePath: string, fileText: string) => ParseResult<Item>;

interface DirectoryParseResult<Item> {
  entries: ContentEntry<Item>[];
  errors: string[];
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
): DirectoryParseResult<Item> {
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
