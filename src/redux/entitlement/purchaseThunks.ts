import { hasPremium } from "contracts/entitlement";
import type { ProductId } from "contracts/storeProducts";
import { submitTransactions } from "src/redux/entitlement/entitlementThunks";
import type { AppThunk } from "src/redux/storeTypes";
import type { Logger } from "src/services/logger/Logger";
import { logUnexpectedError } from "src/services/logger/logUnexpectedError";
import {
  type PurchaseResult,
  StoreBillingError,
  type StoreBillingErrorCode,
  type StoreTransaction,
} from "src/services/storeBilling/StoreBilling";

export type PurchaseOutcome =
  | "active"
  | "cancelled"
  | "pending"
  /** The store has a purchase, but it grants no access yet. The entitlement state has the reason. */
  | "inactive"
  | "nothingToRestore"
  | "serverUnreachable"
  | StoreBillingErrorCode;

/** Logs `error` if it is unexpected, and returns its code. */
export function reportBillingError(logger: Logger, error: unknown): StoreBillingErrorCode {
  logUnexpectedError(logger, error);
  return error instanceof StoreBillingError ? error.code : "failed";
}

function redeemTransactions(transactions: StoreTransaction[]): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, _getState, { clock }) => {
    const { entitlement, status } = await dispatch(submitTransactions(transactions));
    if (entitlement && hasPremium(entitlement, clock.now())) {
      return "active";
    }
    if (transactions.length > 0) {
      return "inactive";
    }
    return status === "failed" ? "serverUnreachable" : "nothingToRestore";
  };
}

export function purchasePremium(productId: ProductId): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, _getState, { logger, storeBilling }) => {
    let result: PurchaseResult;
    try {
      result = await storeBilling.purchaseProduct(productId);
    } catch (error) {
      return reportBillingError(logger, error);
    }
    return result.status === "purchased"
      ? dispatch(redeemTransactions([result.transaction]))
      : result.status;
  };
}

export function restorePurchases(): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, _getState, { logger, storeBilling }) => {
    let transactions: StoreTransaction[] | null;
    try {
      transactions = await storeBilling.restoreTransactions();
    } catch (error) {
      return reportBillingError(logger, error);
    }
    return transactions ? dispatch(redeemTransactions(transactions)) : "cancelled";
  };
}
