import { buildJournalEntry } from "test/support/builders/rows";

export const BASE_TIME = Date.UTC(2026, 0, 1);

/** Builds a PushedRow of `journalEntries`. Overrides other than `unconfirmedEdits` apply to the row. */
export function buildPushedEntry({ unconfirmedEdits = [], ...rowOverrides } = {}) {
  const row = buildJournalEntry({
    id: "entry",
    body: "original",
    createdAt: BASE_TIME,
    updatedAt: BASE_TIME,
    ...rowOverrides,
  });
  return { table: "journalEntries", row, unconfirmedEdits };
}

export function buildPushedEntries(rowCount, overrides = {}) {
  return Array.from({ length: rowCount }, (_, index) =>
    buildPushedEntry({ id: `entry-${index}`, ...overrides }),
  );
}

export function buildPushRequest(rows, installationId = "phone") {
  return { installationId, rows };
}
