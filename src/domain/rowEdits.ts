import type { SyncFields } from "contracts/rows";

/**
 * Returns the sync fields, except `id` and `deleted`, of a local edit to `storedRow`. `updatedAt`
 * increases even if the clock was set back, so sync can tell any two edits of a row apart.
 */
export function getEditFields(
  storedRow: SyncFields | undefined,
  now: number,
): Pick<SyncFields, "updatedAt" | "dirty" | "serverVersion"> {
  return {
    updatedAt: storedRow ? Math.max(now, storedRow.updatedAt + 1) : now,
    dirty: true,
    serverVersion: storedRow?.serverVersion ?? 0,
  };
}
