import type { ServerRow } from "contracts/sync";
import { applyPulledRow } from "src/domain/syncRules";
import type { AppThunk } from "src/redux/storeTypes";
import type { SyncSession } from "src/redux/sync/syncSession";

async function storePage(session: SyncSession, serverRows: ServerRow[]): Promise<void> {
  // A purged row has no `shownAt` by which a gate event could be located.
  const storableRows = serverRows.filter(
    ({ table, row }) => row !== null || table !== "gateEvents",
  );
  for (const table of new Set(storableRows.map((serverRow) => serverRow.table))) {
    const inputs = storableRows
      .filter((serverRow) => serverRow.table === table)
      .map(({ id, row }) => ({ ...row, id, pulledRow: row }));
    await session.updateRows(table, inputs, (storedRow, { pulledRow }) =>
      applyPulledRow(storedRow, pulledRow),
    );
  }
}

export function pullChanges(session: SyncSession): AppThunk {
  return async (_dispatch, _getState, { backendClient }) => {
    let hasMore = true;
    while (hasMore) {
      const { lastPulledAt } = await session.readDocument();
      const page = await backendClient.call("syncPull", { expectedUid: session.uid, lastPulledAt });
      if (page.rows.length > 0) {
        // The rows are written before `lastPulledAt`, because pulling a page twice is harmless.
        await storePage(session, page.rows);
        await session.patchDocument({ lastPulledAt: page.lastPulledAt });
      }
      hasMore = page.hasMore;
    }
  };
}
