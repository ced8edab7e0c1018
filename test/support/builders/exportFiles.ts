import { TABLE_NAMES } from "contracts/rows";
import { EXPORT_FORMAT, EXPORT_VERSION, serializeRow } from "src/domain/dataExport/exportFormat";

/** Returns an export as an object. The rows come from the builders in rows.ts. */
export function buildExport(rowsByTable = {}, overrides = {}) {
  return {
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt: "2026-12-24T17:00:00.000Z",
    settings: {},
    drafts: [],
    tables: Object.fromEntries(
      TABLE_NAMES.map((table) => [
        table,
        (rowsByTable[table] ?? []).map((row) => JSON.parse(serializeRow(row))),
      ]),
    ),
    unreadableValues: [],
    ...overrides,
  };
}

export function encodeJson(value: unknown) {
  return Buffer.from(JSON.stringify(value));
}
