import { isRefreshDue } from "src/domain/entitlement/entitlementRefresh";
import {
  ENTITLEMENT_DOCUMENT,
  entitlementCacheRead,
  entitlementReceived,
  entitlementRefreshCompleted,
  selectEntitlement,
  selectLastRefresh,
} from "src/redux/entitlement/entitlementSlice";
import { fetchEntitlement, type FetchResult } from "src/redux/entitlement/fetchEntitlement";
import type { AppThunk, Dependencies } from "src/redux/storeTypes";
import { logUnexpectedError } from "src/services/logger/logUnexpectedError";
import type { StoreTransaction } from "src/services/storeBilling/StoreBilling";

export function loadEntitlement(): AppThunk {
  return async (dispatch, _getState, { database, logger }) => {
    try {
      const { value } = await database.documents.read(ENTITLEMENT_DOCUMENT);
      dispatch(entitlementCacheRead(value ?? null));
    } catch (error) {
      // The next refresh replaces an unreadable cache with the server's record.
      logger.logError(error);
      dispatch(entitlementCacheRead(null));
    }
  };
}

async function getCurrentUid({ authClient }: Dependencies): Promise<string | null> {
  const user = await authClient.getCurrentUser();
  return user?.uid ?? null;
}

/** Falls back to the last known transactions, so that a store error loses no unverified purchase. */
function listTransactions(): AppThunk<Promise<StoreTransaction[]>> {
  return async (_dispatch, getState, { logger, storeBilling }) => {
    try {
      return await storeBilling.listTransactions();
    } catch (error) {
      logUnexpectedError(logger, error);
      return selectLastRefresh(getState())?.transactions ?? [];
    }
  };
}

/** Must run in `enqueueEntitlementTask`, so that an older response never replaces a newer one. */
function runRefresh(transactions: StoreTransaction[]): AppThunk<Promise<FetchResult>> {
  return async (dispatch, _getState, dependencies) => {
    const { clock, database, logger } = dependencies;
    const startedAt = clock.now();
    const result = await fetchEntitlement(dependencies, transactions);
    const { uid, entitlement, status } = result;
    if (uid !== (await getCurrentUid(dependencies))) {
      // The response belongs to the previous user.
      return dispatch(runRefresh(transactions));
    }
    if (uid !== null && entitlement) {
      dispatch(entitlementReceived({ uid, entitlement }));
      // A failed write loses only the cache, and must not make a paid purchase appear to fail.
      await database.documents
        .write(ENTITLEMENT_DOCUMENT, { uid, entitlement })
        .catch((error: unknown) => logger.logError(error));
    }
    dispatch(entitlementRefreshCompleted({ uid, transactions, startedAt, status }));
    return result;
  };
}

export function submitTransactions(
  transactions: StoreTransaction[],
): AppThunk<Promise<FetchResult>> {
  return (dispatch, _getState, { enqueueEntitlementTask }) =>
    enqueueEntitlementTask(() => dispatch(runRefresh(transactions)));
}

/** Submits the device's purchases and caches the server's response. Never rejects. */
export function refreshEntitlement(): AppThunk {
  return (dispatch, _getState, { enqueueEntitlementTask }) =>
    enqueueEntitlementTask(async () => {
      await dispatch(runRefresh(await dispatch(listTransactions())));
    });
}

export function refreshEntitlementIfDue(): AppThunk {
  return (dispatch, getState, dependencies) =>
    dependencies.enqueueEntitlementTask(async () => {
      const transactions = await dispatch(listTransactions());
      const input = {
        uid: await getCurrentUid(dependencies),
        transactions,
        now: dependencies.clock.now(),
      };
      if (isRefreshDue(selectEntitlement(getState()), selectLastRefresh(getState()), input)) {
        await dispatch(runRefresh(transactions));
      }
    });
}
