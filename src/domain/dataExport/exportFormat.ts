import * as v from "valibot";

import {
  type ContentByTable,
  contentEntries,
  type Row,
  syncEntries,
  type SyncFields,
  type TableName,
} from "contracts/rows";
import { journalDraftSchema } from "src/domain/journal/journalDrafts";
import { settingsSchema } from "src/domain/settings";

export const EXPORT_FORMAT = "doorpost-export";

/** Increase this, and convert in `parseExport`, when a table, field or allowed value changes. */
export const EXPORT_VERSION = 1;

export const MAX_IMPORT_MEGABYTES = 100;

export type ExportedRow<Table extends TableName> = ContentByTable[Table] &
  Pick<SyncFields, "id" | "updatedAt">;

export type ExportedTables = { [Table in TableName]: ExportedRow<Table>[] };

/** The preferences that are independent of the device. Privacy settings are excluded. */
export const exportedSettingsSchema = v.pick(settingsSchema, [
  "translation",
  "theme",
  "isReadAloudEnabled",
  "defaultGateTiming",
  "isDailyPrayerRequired",
  "waitIncrementSeconds",
]);
export type ExportedSettings = v.InferOutput<typeof exportedSettingsSchema>;

const commonEntries = { id: syncEntries.id, updatedAt: syncEntries.updatedAt };

const tablesSchema: v.GenericSchema<unknown, ExportedTables> = v.strictObject({
  journalEntries: v.array(v.strictObject({ ...commonEntries, ...contentEntries.journalEntries })),
  prayerLogs: v.array(v.strictObject({ ...commonEntries, ...contentEntries.prayerLogs })),
  prayerRequests: v.array(v.strictObject({ ...commonEntries, ...contentEntries.prayerRequests })),
  savedThoughts: v.array(v.strictObject({ ...commonEntries, ...contentEntries.savedThoughts })),
  savedVerses: v.array(v.strictObject({ ...commonEntries, ...contentEntries.savedVerses })),
  reminders: v.array(v.strictObject({ ...commonEntries, ...contentEntries.reminders })),
  guardedApps: v.array(v.strictObject({ ...commonEntries, ...contentEntries.guardedApps })),
  gateSchedules: v.array(v.strictObject({ ...commonEntries, ...contentEntries.gateSchedules })),
  gateEvents: v.array(v.strictObject({ ...commonEntries, ...contentEntries.gateEvents })),
});

export const exportHeaderSchema = v.object({
  format: v.literal(EXPORT_FORMAT),
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

export const exportContentSchema = v.object({
  exportedAt: v.pipe(
    v.string(),
    v.isoTimestamp(),
    v.transform((text) => Date.parse(text)),
    syncEntries.updatedAt,
  ),
  settings: exportedSettingsSchema,
  drafts: v.array(journalDraftSchema),
  tables: tablesSchema,
  unreadableValues: v.array(v.object({ key: v.string(), text: v.string() })),
});
export type ExportContent = v.InferOutput<typeof exportContentSchema>;

/** Returns one line of JSON without the fields that only this phone's sync uses. */
export function serializeRow({ deleted, dirty, serverVersion, ...fields }: Row): string {
  return JSON.stringify(fields);
}
