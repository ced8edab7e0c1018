export const BASE_TIME = Date.UTC(2026, 0, 1);

/** Builds a PushedRow of `journalEntries`. Overrides other than `unconfirmedEdits` apply to the row. */
export function buildPushedEntry({ unconfirmedEdits = [], ...rowOverrides } = {}) {
  const row = {
    id: "entry",
    kind: "reflection",
    title: null,
    body: "original",
    prayedSince: null,
    answeredOn: null,
    linkedThoughtId: null,
    linkedLogId: null,
    conflictOfId: null,
    createdAt: BASE_TIME,
    updatedAt: BASE_TIME,
    deleted: false,
    dirty: true,
    serverVersion: 0,
    ...rowOverrides,
  };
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
