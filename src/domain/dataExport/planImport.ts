import type { Row, TableName } from "contracts/rows";
import {
  type ExportedRow,
  type ExportedSettings,
  type ExportedTables,
} from "src/domain/dataExport/exportFormat";
import { hasSameText } from "src/domain/journal/journalDrafts";
import { createConflictCopy } from "src/domain/journal/journalMerge";
import { DEFAULT_SETTINGS, type Settings } from "src/domain/settings";

/** The rows on the phone by id, soft-deleted ones included. */
type StoredRows<Table extends TableName> = Map<string, Row<Table>>;

export interface TablePlan<Table extends TableName> {
  /** The rows to write. The phone has none of them, or only as a soft-deleted row. */
  rows: ExportedRow<Table>[];
  /** How many of `rows` the user had deleted. */
  restoredCount: number;
  /** How many of `rows` are copies of an entry whose text differs on the phone. */
  copyCount: number;
}

type PlanTable<Table extends TableName> = (
  fileRows: ExportedTables[Table],
  storedRows: StoredRows<Table>,
  installationId: string,
) => TablePlan<Table>;

function planRows<Table extends TableName>(
  fileRows: ExportedRow<Table>[],
  storedRows: StoredRows<Table>,
): TablePlan<Table> {
  const rows = fileRows.filter(({ id }) => storedRows.get(id)?.deleted !== false);
  return { rows, restoredCount: rows.filter(({ id }) => storedRows.has(id)).length, copyCount: 0 };
}

const planJournalEntries: PlanTable<"journalEntries"> = (fileEntries, storedEntries) => {
  const fileIds = new Set(fileEntries.map(({ id }) => id));
  const copies = fileEntries
    .filter((entry) => {
      const storedEntry = storedEntries.get(entry.id);
      return storedEntry?.deleted === false && !hasSameText(storedEntry, entry);
    })
    .map((entry) => createConflictCopy(entry))
    .filter(({ id }) => !fileIds.has(id));
  const plan = planRows<"journalEntries">(fileEntries, storedEntries);
  const { rows: newCopies } = planRows<"journalEntries">(copies, storedEntries);
  return { ...plan, rows: [...plan.rows, ...newCopies], copyCount: newCopies.length };
};

/**
 * A removed app stays removed, because sync would shield it again on the phone that it belongs to.
 * Two selections for this installation are never mixed: they could repeat a token or exceed the
 * iOS limit.
 */
const planGuardedApps: PlanTable<"guardedApps"> = (fileApps, storedApps, installationId) => {
  const fileIds = new Set(fileApps.map(({ id }) => id));
  const hasOtherSelection = [...storedApps.values()].some(
    (app) => app.installationId === installationId && !app.deleted && !fileIds.has(app.id),
  );
  const rows = fileApps.filter(
    (app) =>
      !storedApps.has(app.id) && !(hasOtherSelection && app.installationId === installationId),
  );
  return { rows, restoredCount: 0, copyCount: 0 };
};

/** No plan replaces or deletes a row that the user can see. */
export const tablePlanners: { [Table in TableName]: PlanTable<Table> } = {
  journalEntries: planJournalEntries,
  prayerLogs: planRows,
  prayerRequests: planRows,
  savedThoughts: planRows,
  savedVerses: planRows,
  reminders: planRows,
  guardedApps: planGuardedApps,
  gateSchedules: planRows,
  gateEvents: planRows,
};

function serializeSetting(settings: ExportedSettings, name: string): string {
  return JSON.stringify(new Map(Object.entries(settings)).get(name));
}

/** Returns the settings that the file changes from their default and the phone does not. */
export function planSettings(
  fileSettings: ExportedSettings,
  storedSettings: Settings,
): Partial<ExportedSettings> {
  const isDefault = (settings: ExportedSettings, name: string): boolean =>
    serializeSetting(settings, name) === serializeSetting(DEFAULT_SETTINGS, name);
  return Object.fromEntries(
    Object.entries(fileSettings).filter(
      ([name]) => isDefault(storedSettings, name) && !isDefault(fileSettings, name),
    ),
  );
}
