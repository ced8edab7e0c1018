import type { Transaction } from "firebase-admin/firestore";

import { getEntitlementCollection } from "functions/src/documents";
import { parseEntitlementRecord } from "functions/src/purchases/entitlementRecord";
import { readPurchaseHolders } from "functions/src/purchases/readPurchaseHolders";
import { getPushHistoryDocument, readPushHistory } from "functions/src/push/pushHistory";

/**
 * Adds to the history of `uid` the thoughts that were sent to other holders of its purchase, because
 * a sign-in or sign-out changes a subscriber's uid. Call it before any write of `transaction`.
 */
export async function inheritPushHistory(transaction: Transaction, uid: string): Promise<void> {
  const snapshot = await transaction.get(getEntitlementCollection().doc(uid));
  const record = parseEntitlementRecord(snapshot);
  if (!record) {
    return;
  }
  const holders = await readPurchaseHolders(transaction, record.store, [record.purchaseId]);
  const holderHistories = await Promise.all(
    holders.map(({ document }) => readPushHistory(transaction, document.id)),
  );
  const history = await readPushHistory(transaction, uid);
  const ownIds = new Set(history.sentThoughtIds);
  const inheritedIds = new Set(
    holderHistories.flatMap(({ sentThoughtIds }) => sentThoughtIds).filter((id) => !ownIds.has(id)),
  );
  if (inheritedIds.size > 0) {
    const sentThoughtIds = [...inheritedIds, ...ownIds];
    transaction.set(getPushHistoryDocument(uid), { ...history, sentThoughtIds });
  }
}
