import { type Row, TABLE_NAMES, type TableName } from "contracts/rows";
import { splitIntoBatches } from "src/domain/arrays";
import {
  type ExportContent,
  type ExportedTables,
  MAX_IMPORT_MEGABYTES,
} from "src/domain/dataExport/exportFormat";
import { type ParsedExport, parseExport } from "src/domain/dataExport/parseExport";
import { planSettings, type TablePlan, tablePlanners } from "src/domain/dataExport/planImport";
import { hasSameText, type JournalDraft } from "src/domain/journal/journalDrafts";
import { getEditFields } from "src/domain/rowEdits";
import { readJournalDrafts, storeJournalDraft } from "src/redux/journal/journalDraftThunks";
import { selectInstallationId } from "src/redux/launch/launchSlice";
import { rowSlices } from "src/redux/rows/rowSlices";
import { selectSettings } from "src/redux/settings/settingsSlice";
import { updateSettings } from "src/redux/settings/settingsThunks";
import type { AppThunk } from "src/redux/storeTypes";
import { selectLastSyncedAt } from "src/redux/sync/syncSlice";

const BYTES_PER_MEGABYTE = 1_000_000;
const ROWS_PER_WRITE = 500;

export interface ImportPreview {
  /** Only the tables that gain rows. */
  additions: { table: TableName; rowCount: number }[];
  draftCount: number;
  settingCount: number;
  restoredCount: number;
  copyCount: number;
  /** Whether the file has apps that this phone will store but not guard. */
  hasAppsOfOtherInstallations: boolean;
}

/** Resolves with null if the user cancels the picker. */
export function pickExport(): AppThunk<Promise<ParsedExport | null>> {
  return async (_dispatch, _getState, { files }) => {
    const file = await files.pickFile();
    if (!file) {
      return null;
    }
    try {
      return file.byteCount > MAX_IMPORT_MEGABYTES * BYTES_PER_MEGABYTE
        ? { isValid: false, problem: { cause: "tooLarge" } }
        : parseExport(await file.readBytes());
    } finally {
      file.release();
    }
  };
}

function planTable<Table extends TableName>(
  table: Table,
  tables: ExportedTables,
): AppThunk<Promise<TablePlan<Table>>> {
  return async (_dispatch, getState, { database }) => {
    const storedRows = new Map<string, Row<Table>>();
    await database.tables[table].readAll((rows) => {
      for (const row of rows) {
        storedRows.set(row.id, row);
      }
    });
    return tablePlanners[table](tables[table], storedRows, selectInstallationId(getState()));
  };
}

/** Omits a draft if the phone has one of the same entry, or has saved another text for it since. */
function planDrafts(fileDrafts: JournalDraft[]): AppThunk<Promise<JournalDraft[]>> {
  return async (dispatch, getState) => {
    const storedDrafts = await dispatch(readJournalDrafts());
    const storedIds = new Set(storedDrafts.map(({ id }) => id));
    return fileDrafts.filter(({ id, baseValues }) => {
      const entry = rowSlices.journalEntries.selectById(getState(), id);
      return !storedIds.has(id) && (!entry || hasSameText(entry, baseValues));
    });
  };
}

/** Counts what `importData` would add, and writes nothing. */
export function previewImport({
  drafts,
  settings,
  tables,
}: ExportContent): AppThunk<Promise<ImportPreview>> {
  return async (dispatch, getState) => {
    const installationId = selectInstallationId(getState());
    const newDrafts = await dispatch(planDrafts(drafts));
    const preview: ImportPreview = {
      additions: [],
      draftCount: newDrafts.length,
      settingCount: Object.keys(planSettings(settings, selectSettings(getState()))).length,
      restoredCount: 0,
      copyCount: 0,
      hasAppsOfOtherInstallations: tables.guardedApps.some(
        (app) => app.installationId !== installationId,
      ),
    };
    for (const table of TABLE_NAMES) {
      const { rows, restoredCount, copyCount } = await dispatch(planTable(table, tables));
      if (rows.length > 0) {
        preview.additions.push({ table, rowCount: rows.length });
      }
      preview.restoredCount += restoredCount;
      preview.copyCount += copyCount;
    }
    return preview;
  };
}

// eslint-disable-next-line @typescript-eslint/no-unnecessary-type-parameters -- it correlates the table's store with its rows
function importTable<Table extends TableName>(table: Table, tables: ExportedTables): AppThunk {
  return async (dispatch, getState, { clock, database }) => {
    // The plan is made again, because a sync may have changed rows since the preview.
    const { rows } = await dispatch(planTable(table, tables));
    const store = database.tables[table];
    // After a sync, the account either lacks a row that the phone lacks, or has purged it. Only a
    // new updatedAt restores a purged row.
    const isNewEdit = selectLastSyncedAt(getState()) !== null && table !== "guardedApps";

    for (const batch of splitIntoBatches(rows, ROWS_PER_WRITE)) {
      try {
        await store.update(batch, (storedRow, row) => {
          if (storedRow?.deleted === false) {
            return storedRow;
          }
          const updatedAt = storedRow || isNewEdit ? clock.now() : row.updatedAt;
          return { ...row, ...getEditFields(storedRow, updatedAt), deleted: false };
        });
      } catch (error) {
        // Part of the batch may be stored. An update that changes nothing copies it to the state.
        await store.update(batch, (storedRow) => storedRow);
        throw error;
      }
    }
  };
}

/** Only adds. If it rejects, some rows may have been added, and repeating it adds the rest. */
export function importData({ drafts, settings, tables }: ExportContent): AppThunk {
  return async (dispatch, getState) => {
    // Drafts come first, so that `planDrafts` compares them with the phone's own entries.
    for (const draft of await dispatch(planDrafts(drafts))) {
      await dispatch(storeJournalDraft(draft));
    }
    for (const table of TABLE_NAMES) {
      await dispatch(importTable(table, tables));
    }
    await dispatch(updateSettings(planSettings(settings, selectSettings(getState()))));
  };
}
