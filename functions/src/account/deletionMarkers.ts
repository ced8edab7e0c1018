import type { Transaction } from "firebase-admin/firestore";

import { DAY_MS } from "contracts/timeZones";
import { getDeletionMarkerCollection } from "functions/src/documents";

/** Must exceed the one-hour lifetime of an ID token. */
const MARKER_RETENTION_MS = DAY_MS;

export async function hasDeletionStarted(uid: string): Promise<boolean> {
  const marker = await getDeletionMarkerCollection().doc(uid).get();
  return marker.exists;
}

export async function hasDeletionStartedInTransaction(
  transaction: Transaction,
  uid: string,
): Promise<boolean> {
  const marker = await transaction.get(getDeletionMarkerCollection().doc(uid));
  return marker.exists;
}

export async function removeExpiredMarkers(now: number): Promise<void> {
  const markers = await getDeletionMarkerCollection()
    .where("completedAt", "<", now - MARKER_RETENTION_MS)
    .get();
  await Promise.all(markers.docs.map((marker) => marker.ref.delete()));
}
