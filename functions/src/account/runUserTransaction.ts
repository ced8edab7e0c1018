import { getFirestore, type Transaction } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";

import type { ErrorDetails } from "contracts/callables";
import { hasDeletionStartedInTransaction } from "functions/src/account/deletionMarkers";

export function createAccountDeletedError(): HttpsError {
  const details: ErrorDetails = { reason: "account-deleted" };
  return new HttpsError("failed-precondition", "The account is deleted", details);
}

/**
 * Runs `runOperations` in a transaction, unless the account `uid` is deleted. Every write on behalf
 * of a user needs this check, because an ID token stays valid for up to an hour after the deletion.
 */
export function runUserTransaction<Result>(
  uid: string,
  runOperations: (transaction: Transaction) => Result | Promise<Result>,
): Promise<Result> {
  return getFirestore().runTransaction(async (transaction) => {
    if (await hasDeletionStartedInTransaction(transaction, uid)) {
      throw createAccountDeletedError();
    }
    return runOperations(transaction);
  });
}
