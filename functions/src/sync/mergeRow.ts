import { createHash } from "node:crypto";

import { v5 as createNameBasedUuid } from "uuid";

import type { JournalEntry, Row } from "contracts/rows";
import { DELETED_ROW_RETENTION_MS, type PushedRow, type PushResult } from "contracts/sync";
import { type PendingRecord, toServerRow } from "functions/src/sync/RowStore";

const CONFLICT_COPY_NAMESPACE = "6f0d3c1e-5b7a-4c29-9e48-2a1f8d7b6c53";
const MAX_FINGERPRINT_COUNT = 50;
const FINGERPRINT_LENGTH = 16;

interface PushContext {
  installationId: string;
  /** The server time. */
  now: number;
}

interface MergeOutcome {
  result: PushResult;
  /** Replaces the stored record; null leaves it unchanged. */
  replacement: PendingRecord | null;
  /** Preserves the losing journal text. It must be written only if its id is unused. */
  conflictCopy: PendingRecord | null;
}

/** Identifies one edit of a row, whichever device or base version it is pushed from. */
function getFingerprint({ dirty, serverVersion, ...fields }: Row): string {
  const canonicalJson = JSON.stringify(fields, Object.keys(fields).sort());
  return createHash("sha256").update(canonicalJson).digest("hex").slice(0, FINGERPRINT_LENGTH);
}

function isJournalEntry(row: Row | null): row is JournalEntry {
  return row !== null && "conflictOfId" in row;
}

/** Returns null unless `loser` is an undeleted journal entry whose text `winner` lacks. */
function createConflictCopy(loser: Row | null, winner: Row | null): PendingRecord | null {
  if (!isJournalEntry(loser) || loser.deleted) {
    return null;
  }
  if (isJournalEntry(winner) && winner.title === loser.title && winner.body === loser.body) {
    return null;
  }
  // The id depends on the losing edit, so a record that already has it derives from this same text.
  const id = createNameBasedUuid(getFingerprint(loser), CONFLICT_COPY_NAMESPACE);
  const row = { ...loser, id, conflictOfId: loser.id, dirty: false, serverVersion: 1 };
  return {
    table: "journalEntries",
    id,
    row,
    serverVersion: row.serverVersion,
    updatedAt: row.updatedAt,
    purgeAt: null,
    lastEdit: null,
    fingerprints: [getFingerprint(row)],
  };
}

function createReplacement(
  stored: PendingRecord | undefined,
  { table, row: pushedRow, unconfirmedEdits }: PushedRow,
  { installationId, now }: PushContext,
): PendingRecord {
  const serverVersion = (stored?.serverVersion ?? 0) + 1;
  const updatedAt = Math.min(pushedRow.updatedAt, now);
  const row = { ...pushedRow, updatedAt, serverVersion, dirty: false };
  // After clamping, the pushing device and the other devices hold different `updatedAt` values.
  const newFingerprints = new Set([getFingerprint(pushedRow), getFingerprint(row)]);
  return {
    table,
    id: row.id,
    row,
    serverVersion,
    updatedAt,
    purgeAt: row.deleted ? now + DELETED_ROW_RETENTION_MS : null,
    lastEdit: { installationId, updatedAt: pushedRow.updatedAt, unconfirmedEdits },
    fingerprints: [...(stored?.fingerprints ?? []), ...newFingerprints].slice(
      -MAX_FINGERPRINT_COUNT,
    ),
  };
}

/** Whether the pushed edit is the one that produced the stored version. */
function isRepeatedEdit(stored: PendingRecord, { row }: PushedRow): boolean {
  if (!stored.row) {
    return false;
  }
  const updatedAt = stored.lastEdit?.updatedAt ?? stored.updatedAt;
  return getFingerprint({ ...stored.row, updatedAt }) === getFingerprint(row);
}

/** Whether the device made the pushed edit on top of the stored version. */
function isBasedOnStoredVersion(
  stored: PendingRecord,
  pushed: PushedRow,
  installationId: string,
): boolean {
  return (
    pushed.row.serverVersion === stored.serverVersion ||
    (stored.lastEdit?.installationId === installationId &&
      pushed.unconfirmedEdits.includes(stored.lastEdit.updatedAt))
  );
}

/** Whether the server has already received the pushed edit, or the edit that replaced it. */
function isObsoleteEdit(stored: PendingRecord, pushed: PushedRow, installationId: string): boolean {
  return (
    stored.fingerprints.includes(getFingerprint(pushed.row)) ||
    (stored.lastEdit?.installationId === installationId &&
      stored.lastEdit.unconfirmedEdits.includes(pushed.row.updatedAt))
  );
}

function acceptRow(replacement: PendingRecord, conflictCopy: PendingRecord | null): MergeOutcome {
  const { serverVersion, updatedAt } = replacement;
  return { result: { status: "accepted", serverVersion, updatedAt }, replacement, conflictCopy };
}

function supersedeRow(stored: PendingRecord, conflictCopy: PendingRecord | null): MergeOutcome {
  const result: PushResult = { status: "superseded", winner: toServerRow(stored) };
  return { result, replacement: null, conflictCopy };
}

/** Merges `pushed` into `stored`. See docs/sync.md for the rules. */
export function mergeRow(
  stored: PendingRecord | undefined,
  pushed: PushedRow,
  context: PushContext,
): MergeOutcome {
  if (stored && isRepeatedEdit(stored, pushed)) {
    return { ...acceptRow(stored, null), replacement: null };
  }
  const replacement = createReplacement(stored, pushed, context);
  if (!stored || isBasedOnStoredVersion(stored, pushed, context.installationId)) {
    return acceptRow(replacement, null);
  }
  if (isObsoleteEdit(stored, pushed, context.installationId)) {
    return supersedeRow(stored, null);
  }
  return replacement.updatedAt >= stored.updatedAt
    ? acceptRow(replacement, createConflictCopy(stored.row, pushed.row))
    : supersedeRow(stored, createConflictCopy(pushed.row, stored.row));
}
