import { useEffect, useState } from "react";

import { useAppSelector } from "src/hooks/store";
import { useServices } from "src/hooks/useServices";
import { selectIsOnline } from "src/redux/device/deviceSlice";
import { getBillingErrorCode } from "src/redux/entitlement/purchaseThunks";
import type { StoreBillingErrorCode, StoreProduct } from "src/services/storeBilling/StoreBilling";

type ProductsResult =
  | { status: "loading" }
  | { status: "loaded"; products: StoreProduct[] }
  | { status: "failed"; errorCode: StoreBillingErrorCode };

export type StoreProducts = ProductsResult & { retry: () => void };

/** Loads the store's products, and loads them again when connectivity changes. */
export function useStoreProducts(): StoreProducts {
  const { logger, storeBilling } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const [result, setResult] = useState<ProductsResult>({ status: "loading" });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    void storeBilling
      .listProducts()
      .then<ProductsResult, ProductsResult>(
        (products) => ({ status: "loaded", products }),
        (error: unknown) => ({ status: "failed", errorCode: getBillingErrorCode(logger, error) }),
      )
      .then((nextResult) => isCurrent && setResult(nextResult));
    return () => {
      isCurrent = false;
    };
  }, [isOnline, logger, retryCount, storeBilling]);

  function retry(): void {
    setResult({ status: "loading" });
    setRetryCount(retryCount + 1);
  }

  return { ...result, retry };
}
