import type { Row, TableName } from "contracts/rows";
import {
  getRowKey,
  MAX_BATCH_ROW_COUNT,
  MAX_UNCONFIRMED_EDIT_COUNT,
  type PushedRow,
  type PushResult,
  takeBatch,
} from "contracts/sync";
import {
  applyAcceptedPush,
  applySupersededPush,
  redactUnsyncedDeletion,
} from "src/domain/syncRules";
import { selectInstallationId } from "src/redux/launch/launchSlice";
import type { RootState } from "src/redux/rootReducer";
import { IN_MEMORY_TABLES, rowSlices } from "src/redux/rows/rowSlices";
import type { AppThunk } from "src/redux/storeTypes";
import type { SyncDocument } from "src/redux/sync/syncDocument";
import type { SyncSession } from "src/redux/sync/syncSession";
import { editRejected, selectRejectedEdits } from "src/redux/sync/syncSlice";
import { BackendError } from "src/services/backend/BackendClient";

type UnconfirmedEdits = SyncDocument["unconfirmedEdits"];

function isPushable(state: RootState, table: TableName, row: Row): boolean {
  return row.dirty && selectRejectedEdits(state)[getRowKey(table, row.id)] !== row.updatedAt;
}

function addUnconfirmedEdits(editsByKey: UnconfirmedEdits, batch: PushedRow[]): UnconfirmedEdits {
  const entries = batch.map(({ table, row, unconfirmedEdits }): [string, number[]] => [
    getRowKey(table, row.id),
    [...unconfirmedEdits, row.updatedAt].slice(-MAX_UNCONFIRMED_EDIT_COUNT),
  ]);
  return { ...editsByKey, ...Object.fromEntries(entries) };
}

function removeUnconfirmedEdits(
  editsByKey: UnconfirmedEdits,
  batch: PushedRow[],
): UnconfirmedEdits {
  const rowKeys = new Set(batch.map(({ table, row }) => getRowKey(table, row.id)));
  return Object.fromEntries(Object.entries(editsByKey).filter(([rowKey]) => !rowKeys.has(rowKey)));
}

function storeResults(session: SyncSession, batch: PushedRow[], results: PushResult[]): AppThunk {
  return async (dispatch, _getState, { logger }) => {
    for (const table of new Set(batch.map((item) => item.table))) {
      const inputs = batch.flatMap(({ table: rowTable, row }, index) => {
        const result = results[index];
        return rowTable === table && result ? [{ ...row, result }] : [];
      });
      await session.updateRows(table, inputs, (storedRow, { result, ...pushedRow }) => {
        switch (result.status) {
          case "accepted": {
            return applyAcceptedPush(storedRow, pushedRow, result);
          }
          case "superseded": {
            return applySupersededPush(storedRow, pushedRow, result.winner.row);
          }
          case "invalid": {
            const rowKey = getRowKey(table, pushedRow.id);
            logger.logError(new Error(`syncPush refused ${rowKey}: ${result.reason}`));
            dispatch(editRejected({ rowKey, updatedAt: pushedRow.updatedAt }));
            return storedRow;
          }
        }
      });
    }
  };
}

/** Pushes each of `rows` once. A row that is edited meanwhile stays dirty for the next sync. */
function pushRows(session: SyncSession, rows: Pick<PushedRow, "table" | "row">[]): AppThunk {
  return async (dispatch, getState, { backendClient }) => {
    let pushedCount = 0;
    while (pushedCount < rows.length) {
      const { unconfirmedEdits: editsByKey } = await session.readDocument();
      const batch = takeBatch(
        rows.slice(pushedCount, pushedCount + MAX_BATCH_ROW_COUNT).map(({ table, row }) => ({
          table,
          row: redactUnsyncedDeletion(table, row),
          unconfirmedEdits: (editsByKey[getRowKey(table, row.id)] ?? []).filter(
            (updatedAt) => updatedAt !== row.updatedAt,
          ),
        })),
      );
      await session.patchDocument({ unconfirmedEdits: addUnconfirmedEdits(editsByKey, batch) });
      session.assertActive();
      const { results } = await backendClient.call("syncPush", {
        expectedUid: session.uid,
        installationId: selectInstallationId(getState()),
        rows: batch,
      });
      if (results.length !== batch.length) {
        throw new BackendError("invalid-response");
      }
      await dispatch(storeResults(session, batch, results));
      await session.patchDocument({ unconfirmedEdits: removeUnconfirmedEdits(editsByKey, batch) });
      pushedCount += batch.length;
    }
  };
}

export function pushInMemoryTables(session: SyncSession): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const dirtyRows = IN_MEMORY_TABLES.flatMap((table) => {
      const rows: Row[] = rowSlices[table].selectAllIncludingDeleted(state);
      return rows.filter((row) => isPushable(state, table, row)).map((row) => ({ table, row }));
    });
    return dispatch(pushRows(session, dirtyRows));
  };
}

/** Reads one batch at a time, because years of gate events may be dirty. */
export function pushGateEvents(session: SyncSession): AppThunk {
  return async (dispatch, getState, { database }) => {
    let rows: Row[];
    do {
      const rejectedCount = Object.keys(selectRejectedEdits(getState())).length;
      const events = await database.gateEvents.readDirty(MAX_BATCH_ROW_COUNT + rejectedCount);
      rows = events.filter((event) => isPushable(getState(), "gateEvents", event));
      await dispatch(
        pushRows(
          session,
          rows.map((row) => ({ table: "gateEvents", row })),
        ),
      );
    } while (rows.length >= MAX_BATCH_ROW_COUNT);
  };
}
