import * as v from "valibot";

import { type Row, TABLE_NAMES } from "contracts/rows";
import {
  EXPORT_FORMAT,
  EXPORT_VERSION,
  exportedSettingsSchema,
  serializeRow,
} from "src/domain/dataExport/exportFormat";
import { selectToday } from "src/redux/device/deviceSlice";
import { importGateEvents } from "src/redux/gate/importGateEvents";
import { readJournalDrafts } from "src/redux/journal/journalDraftThunks";
import { selectInvalidKeys } from "src/redux/launch/launchSlice";
import { selectSettings } from "src/redux/settings/settingsSlice";
import type { AppThunk } from "src/redux/storeTypes";
import type { TableStore } from "src/services/database/TableStore";
import { readUnreadableValues } from "src/services/database/unreadableValues";

/** Returns the items of a JSON array, one row per line and one chunk per storage batch. */
async function serializeTable(store: Pick<TableStore<Row>, "readAll">): Promise<string[]> {
  const chunks: string[] = [];
  await store.readAll((rows) => {
    const lines = rows.filter((row) => !row.deleted).map((row) => `\n${serializeRow(row)}`);
    if (lines.length > 0) {
      chunks.push((chunks.length > 0 ? "," : "") + lines.join(","));
    }
  });
  return chunks;
}

/** Offers a file with every draft and undeleted row. A failed read rejects and offers nothing. */
export function exportData(): AppThunk<Promise<{ hasUnreadableValues: boolean }>> {
  return async (dispatch, getState, { clock, database, files, storage }) => {
    await dispatch(importGateEvents());
    const settings = v.parse(exportedSettingsSchema, selectSettings(getState()));
    const drafts = await dispatch(readJournalDrafts());
    const chunks = [
      `{\n"format": "${EXPORT_FORMAT}",\n"version": ${EXPORT_VERSION},\n`,
      `"exportedAt": "${new Date(clock.now()).toISOString()}",\n`,
      `"settings": ${JSON.stringify(settings)},\n`,
      `"drafts": ${JSON.stringify(drafts)},\n"tables": {`,
    ];
    for (const [index, table] of TABLE_NAMES.entries()) {
      const rowChunks = await serializeTable(database.tables[table]);
      chunks.push(`${index > 0 ? "," : ""}\n"${table}": [`, ...rowChunks, "\n]");
    }
    // Reading the tables has recorded the key of every invalid row.
    const invalidKeys = selectInvalidKeys(getState());
    const unreadableValues = await readUnreadableValues(storage, invalidKeys);
    chunks.push(`\n},\n"unreadableValues": ${JSON.stringify(unreadableValues)}\n}\n`);

    await files.shareJsonFile(`doorpost-${selectToday(getState())}.json`, chunks);
    return { hasUnreadableValues: unreadableValues.length > 0 };
  };
}
