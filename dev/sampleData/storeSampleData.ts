import { type Row, TABLE_NAMES, type TableName } from "contracts/rows";
import type { SampleData } from "dev/sampleData/generateSampleData";
import { DEFAULT_SETTINGS } from "src/domain/settings";
import { SETTINGS_DOCUMENT } from "src/redux/settings/settingsThunks";
import { createDatabase } from "src/services/database/Database";
import type { Services } from "src/services/Services";

/** Adds the rows and completes onboarding. A running app must be restarted to see them. */
export async function storeSampleData(
  { clock, storage }: Pick<Services, "clock" | "storage">,
  sampleData: SampleData,
): Promise<void> {
  const database = createDatabase(storage, clock, {
    onRowsChanged: () => undefined,
    onInvalidValue: () => undefined,
  });
  const storeRows = <Table extends TableName>(table: Table, rows: Row<Table>[]): Promise<void> =>
    database.tables[table].update(rows, (storedRow, row) => storedRow ?? row);

  await database.open();
  for (const table of TABLE_NAMES) {
    await storeRows(table, sampleData[table]);
  }
  await database.documents.update(SETTINGS_DOCUMENT, (settings = DEFAULT_SETTINGS) => ({
    ...settings,
    hasCompletedOnboarding: true,
  }));
}
