import { hasPremium } from "contracts/entitlement";
import type { ProductId } from "contracts/storeProducts";
import { submitTransactions } from "src/redux/entitlement/entitlementThunks";
import type { AppThunk } from "src/redux/storeTypes";
import type { Logger } from "src/services/logger/Logger";
import { logUnexpectedError } from "src/services/logger/logUnexpectedError";
import {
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

export function getBillingErrorCode(logger: Logger, error: unknown): StoreBillingErrorCode {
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
  return (dispatch, _getState, { logger, storeBilling }) =>
    storeBilling.purchaseProduct(productId).then<PurchaseOutcome, PurchaseOutcome>(
      (result) =>
        result.status === "purchased"
          ? dispatch(redeemTransactions([result.transaction]))
          : result.status,
      (error: unknown) => getBillingErrorCode(logger, error),
    );
}

export function restorePurchases(): AppThunk<Promise<PurchaseOutcome>> {
  return (dispatch, _getState, { logger, storeBilling }) =>
    storeBilling.restoreTransactions().then<PurchaseOutcome, PurchaseOutcome>(
      (transactions) => (transactions ? dispatch(redeemTransactions(transactions)) : "cancelled"),
      (error: unknown) => getBillingErrorCode(logger, error),
    );
}
