import type { TableName } from "contracts/rows";

/** Separates Doorpost's keys from those that Firebase Auth keeps in the same storage. */
export const KEY_PREFIX = "doorpost:";

export const FORMAT_VERSION_KEY = `${KEY_PREFIX}formatVersion`;
export const DIRTY_GATE_EVENT_DAYS_KEY = `${KEY_PREFIX}dirtyGateEventDays`;
export const GATE_EVENT_DAY_PREFIX = `${KEY_PREFIX}gateEvents:`;
export const QUARANTINE_PREFIX = `${KEY_PREFIX}quarantine:`;
export const DOCUMENT_PREFIX = `${KEY_PREFIX}document:`;
export const THOUGHT_PREFIX = `${KEY_PREFIX}thought:`;

export function getRowKeyPrefix(table: TableName): string {
  return `${KEY_PREFIX}row:${table}:`;
}

export function getRowIndexKey(table: TableName): string {
  return `${KEY_PREFIX}rowIndex:${table}`;
}

export function getQuarantineKey(key: string, quarantinedAt: number): string {
  return `${QUARANTINE_PREFIX}${quarantinedAt}:${key}`;
}
