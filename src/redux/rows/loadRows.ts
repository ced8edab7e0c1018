import { createAction } from "@reduxjs/toolkit";

import type { Row, TableName } from "contracts/rows";
import { DAY_MS } from "contracts/timeZones";
import { rowSlices } from "src/redux/rows/rowSlices";
import type { AppThunk } from "src/redux/storeTypes";
import type { RowChanges, RowLocator } from "src/services/database/TableStore";

/** Covers the local day in every time zone. Older gate events are read from the database. */
const RECENT_GATE_EVENT_AGE_MS = 2 * DAY_MS;

/** Smallest first, so that Home's saved items do not wait for the journal. */
const DEFERRED_TABLES: TableName[] = [
  "savedVerses",
  "savedThoughts",
  "reminders",
  "prayerLogs",
  "journalEntries",
];

/** Follows every write that leaves a row with a change that the server has not accepted. */
export const dirtyRowsWritten = createAction("rows/dirtyRowsWritten");

/** Follows `loadDeferredTables` if every table has loaded. */
export const allTablesLoaded = createAction("rows/allTablesLoaded");

// eslint-disable-next-line @typescript-eslint/no-unnecessary-type-parameters -- it correlates the table's store with its slice
export function loadTable<Table extends TableName>(table: Table): AppThunk {
  return async (dispatch, _getState, { database }) => {
    const slice = rowSlices[table];
    try {
      await database.tables[table].readAll((rows) => dispatch(slice.batchLoaded(rows)));
    } catch (error) {
      dispatch(slice.loadFailed());
      throw error;
    }
    dispatch(slice.loadFinished());
  };
}

export function loadRecentGateEvents(): AppThunk {
  return async (dispatch, _getState, { clock, database }) => {
    const now = clock.now();
    const events = await database.gateEvents.readRange(now - RECENT_GATE_EVENT_AGE_MS, now);
    dispatch(rowSlices.gateEvents.batchLoaded(events));
    dispatch(rowSlices.gateEvents.loadFinished());
  };
}

/** Loads, or retries, each table that the launch skipped. A failure sets that table's loadStatus. */
export function loadDeferredTables(): AppThunk {
  return async (dispatch, getState, { logger }) => {
    const isLoaded = (table: TableName): boolean =>
      rowSlices[table].selectLoadStatus(getState()) === "loaded";
    for (const table of DEFERRED_TABLES.filter((name) => !isLoaded(name))) {
      await dispatch(loadTable(table)).catch((error: unknown) => logger.logError(error));
    }
    if (DEFERRED_TABLES.every((table) => isLoaded(table))) {
      dispatch(allTablesLoaded());
    }
  };
}

/** Copies a finished database write into the state. */
export function applyRowChanges<Table extends TableName>(
  table: Table,
  { rows, removedIds }: RowChanges<Row<Table>>,
): AppThunk<void> {
  return (dispatch, _getState, { clock }) => {
    const oldestShownAt = clock.now() - RECENT_GATE_EVENT_AGE_MS;
    const isOldGateEvent = ({ shownAt }: RowLocator): boolean =>
      shownAt !== undefined && shownAt < oldestShownAt;
    const recentRows = rows.filter((row) => !isOldGateEvent(row));
    dispatch(rowSlices[table].rowsChanged({ rows: recentRows, removedIds }));
    if (rows.some((row) => row.dirty)) {
      dispatch(dirtyRowsWritten());
    }
  };
}
