import * as v from "valibot";

import { TABLE_NAMES, type TableName } from "contracts/rows";
import {
  EXPORT_FORMAT,
  EXPORT_VERSION,
  type ExportContent,
  exportContentSchema,
  type ExportedTables,
  exportHeaderSchema,
} from "src/domain/dataExport/exportFormat";

export type ImportProblem =
  | { cause: "tooLarge" | "notText" | "truncated" | "notAnExport" | "newerVersion" }
  /** `path` locates the value in the file, such as `tables.journalEntries.3.body`. */
  | { cause: "invalidValue" | "duplicateId"; path: string };

export type ParsedExport =
  { isValid: true; content: ExportContent } | { isValid: false; problem: ImportProblem };

function createFailure(problem: ImportProblem): ParsedExport {
  return { isValid: false, problem };
}

/** Drops a byte-order mark. Returns null for bytes that are not UTF-8. */
function decodeText(bytes: Uint8Array): string | null {
  try {
    // With `stream`, a file that was cut inside a character decodes and then fails as JSON.
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes, { stream: true });
  } catch {
    return null;
  }
}

function findDuplicateIdPath(tables: ExportedTables, table: TableName): string | undefined {
  const seenIds = new Set<string>();
  for (const [index, { id }] of tables[table].entries()) {
    if (seenIds.has(id)) {
      return `tables.${table}.${index}.id`;
    }
    seenIds.add(id);
  }
  return undefined;
}

function validateExport(json: unknown): ParsedExport {
  if (!v.is(exportHeaderSchema, json)) {
    return createFailure({ cause: "notAnExport" });
  }
  if (json.version > EXPORT_VERSION) {
    return createFailure({ cause: "newerVersion" });
  }
  const result = v.safeParse(exportContentSchema, json, { abortEarly: true });
  if (!result.success) {
    return createFailure({ cause: "invalidValue", path: v.getDotPath(result.issues[0]) ?? "" });
  }
  for (const table of TABLE_NAMES) {
    const path = findDuplicateIdPath(result.output.tables, table);
    if (path !== undefined) {
      return createFailure({ cause: "duplicateId", path });
    }
  }
  return { isValid: true, content: result.output };
}

/** Validates the whole file. */
export function parseExport(bytes: Uint8Array): ParsedExport {
  const text = decodeText(bytes);
  if (text === null) {
    return createFailure({ cause: "notText" });
  }
  const json = v.safeParse(v.pipe(v.string(), v.parseJson()), text);
  return json.success
    ? validateExport(json.output)
    : createFailure({ cause: text.includes(EXPORT_FORMAT) ? "truncated" : "notAnExport" });
}
