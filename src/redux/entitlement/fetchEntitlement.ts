import type { Entitlement } from "contracts/entitlement";
import type { RefreshStatus } from "src/domain/entitlement/entitlementRefresh";
import type { Dependencies } from "src/redux/storeTypes";
import { BackendError } from "src/services/backend/BackendClient";
import { logUnexpectedError } from "src/services/logger/logUnexpectedError";
import type { StoreTransaction } from "src/services/storeBilling/StoreBilling";

export interface FetchResult {
  /** The user for whom the requests were sent. */
  uid: string | null;
  /** Null if the server sent no response. */
  entitlement: Entitlement | null;
  status: RefreshStatus;
}

async function verifyTransactions(
  { backendClient, logger, storeBilling }: Dependencies,
  transactions: StoreTransaction[],
): Promise<Omit<FetchResult, "uid">> {
  let entitlement: Entitlement | null = null;
  const failures: RefreshStatus[] = [];
  for (const { transactionId, purchase } of transactions) {
    try {
      entitlement = await backendClient.call("verifyPurchase", purchase);
    } catch (error) {
      logUnexpectedError(logger, error);
      const isRejected = error instanceof BackendError && error.code === "purchase-rejected";
      failures.push(isRejected ? "rejected" : "unverified");
      continue;
    }
    // A transaction that stays unfinished is listed and finished again by a later refresh.
    await storeBilling
      .finishTransaction(transactionId)
      .catch((error: unknown) => logUnexpectedError(logger, error));
  }
  const status = failures.includes("unverified") ? "unverified" : (failures[0] ?? "succeeded");
  return { entitlement, status };
}

/**
 * Submits `transactions`, or reads the server's record if none is verified. Never rejects. A
 * signed-out user gets an anonymous uid only if there is a transaction, and otherwise sends nothing.
 */
export async function fetchEntitlement(
  dependencies: Dependencies,
  transactions: StoreTransaction[],
): Promise<FetchResult> {
  const { authClient, backendClient, logger } = dependencies;
  const hasTransactions = transactions.length > 0;
  let result: FetchResult = {
    uid: null,
    entitlement: null,
    status: hasTransactions ? "unverified" : "succeeded",
  };
  try {
    const user = await (hasTransactions
      ? authClient.signInAnonymously()
      : authClient.getCurrentUser());
    if (user) {
      result = { uid: user.uid, ...(await verifyTransactions(dependencies, transactions)) };
      result.entitlement ??= await backendClient.call("getEntitlement", null);
    }
    return result;
  } catch (error) {
    logUnexpectedError(logger, error);
    return hasTransactions ? result : { ...result, status: "failed" };
  }
}
