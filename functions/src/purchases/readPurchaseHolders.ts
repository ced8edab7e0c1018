import type { DocumentReference, Transaction } from "firebase-admin/firestore";
import * as v from "valibot";

import { getEntitlementCollection } from "functions/src/documents";
import {
  type EntitlementRecord,
  entitlementRecordSchema,
} from "functions/src/purchases/entitlementRecord";
import type { Store } from "functions/src/purchases/PurchaseVerifier";

export interface PurchaseHolder {
  document: DocumentReference;
  record: EntitlementRecord;
}

/** Returns the entitlements that are based on one of `purchaseIds`. */
export async function readPurchaseHolders(
  transaction: Transaction,
  store: Store,
  purchaseIds: string[],
): Promise<PurchaseHolder[]> {
  const { docs } = await transaction.get(
    getEntitlementCollection().where("store", "==", store).where("purchaseId", "in", purchaseIds),
  );
  return docs.map((snapshot) => ({
    document: snapshot.ref,
    record: v.parse(entitlementRecordSchema, snapshot.data()),
  }));
}
