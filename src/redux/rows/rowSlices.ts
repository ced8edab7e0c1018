import {
  type ActionCreatorWithoutPayload,
  type ActionCreatorWithPayload,
  combineReducers,
  createAction,
  createEntityAdapter,
  createSelector,
  type EntityState,
  type Reducer,
} from "@reduxjs/toolkit";

import { type Row, TABLE_NAMES, type TableName } from "contracts/rows";
import type { LoadStatus } from "src/redux/rows/loadStatus";
import type { RowChanges } from "src/services/database/TableStore";

/** The tables of which the state holds every row. */
export const IN_MEMORY_TABLES = TABLE_NAMES.filter((table) => table !== "gateEvents");

export interface TableState<TableRow> extends EntityState<TableRow, string> {
  loadStatus: LoadStatus;
}

/** The part of the root state that the row selectors read. */
interface RowsRootState {
  rows: { [Table in TableName]: TableState<Row<Table>> };
}

/** The in-memory copy of one table. Only the database changes it; see `saveRows`. */
interface RowSlice<TableRow> {
  reducer: Reducer<TableState<TableRow>>;
  batchLoaded: ActionCreatorWithPayload<TableRow[]>;
  rowsChanged: ActionCreatorWithPayload<RowChanges<TableRow>>;
  loadFinished: ActionCreatorWithoutPayload;
  loadFailed: ActionCreatorWithoutPayload;
  selectLoadStatus: (state: RowsRootState) => LoadStatus;
  /** The rows that are not soft-deleted, in no particular order. */
  selectAll: (state: RowsRootState) => TableRow[];
  selectAllIncludingDeleted: (state: RowsRootState) => TableRow[];
  /** Returns undefined for a missing or soft-deleted row. */
  selectById: (state: RowsRootState, id: string) => TableRow | undefined;
}

function createRowSlice<Table extends TableName>(table: Table): RowSlice<Row<Table>> {
  const adapter = createEntityAdapter<Row<Table>, string>({ selectId: (row) => row.id });
  const initialState: TableState<Row<Table>> = adapter.getInitialState({ loadStatus: "loading" });
  const batchLoaded = createAction(`${table}/batchLoaded`, (payload: Row<Table>[]) => ({
    payload,
  }));
  const rowsChanged = createAction(`${table}/rowsChanged`, (payload: RowChanges<Row<Table>>) => ({
    payload,
  }));
  const loadFinished = createAction(`${table}/loadFinished`);
  const loadFailed = createAction(`${table}/loadFailed`);

  const selectTable = (state: RowsRootState): TableState<Row<Table>> => state.rows[table];
  const { selectAll: selectAllIncludingDeleted } = adapter.getSelectors(selectTable);

  return {
    reducer(state = initialState, action) {
      if (batchLoaded.match(action)) {
        return adapter.setMany(state, action.payload);
      }
      if (rowsChanged.match(action)) {
        const { rows, removedIds } = action.payload;
        return adapter.removeMany(adapter.setMany(state, rows), removedIds);
      }
      if (loadFinished.match(action)) {
        return { ...state, loadStatus: "loaded" };
      }
      return loadFailed.match(action) ? { ...state, loadStatus: "failed" } : state;
    },
    batchLoaded,
    rowsChanged,
    loadFinished,
    loadFailed,
    selectLoadStatus: (state) => selectTable(state).loadStatus,
    selectAll: createSelector([selectAllIncludingDeleted], (rows) =>
      rows.filter((row) => !row.deleted),
    ),
    selectAllIncludingDeleted,
    selectById(state, id) {
      const row = selectTable(state).entities[id];
      return row?.deleted === false ? row : undefined;
    },
  };
}

export const rowSlices: { [Table in TableName]: RowSlice<Row<Table>> } = {
  journalEntries: createRowSlice("journalEntries"),
  prayerLogs: createRowSlice("prayerLogs"),
  prayerRequests: createRowSlice("prayerRequests"),
  savedThoughts: createRowSlice("savedThoughts"),
  savedVerses: createRowSlice("savedVerses"),
  reminders: createRowSlice("reminders"),
  guardedApps: createRowSlice("guardedApps"),
  gateSchedules: createRowSlice("gateSchedules"),
  /** Holds only recent events; see `RECENT_GATE_EVENT_AGE_MS`. */
  gateEvents: createRowSlice("gateEvents"),
};

export const rowsReducer = combineReducers({
  journalEntries: rowSlices.journalEntries.reducer,
  prayerLogs: rowSlices.prayerLogs.reducer,
  prayerRequests: rowSlices.prayerRequests.reducer,
  savedThoughts: rowSlices.savedThoughts.reducer,
  savedVerses: rowSlices.savedVerses.reducer,
  reminders: rowSlices.reminders.reducer,
  guardedApps: rowSlices.guardedApps.reducer,
  gateSchedules: rowSlices.gateSchedules.reducer,
  gateEvents: rowSlices.gateEvents.reducer,
});
