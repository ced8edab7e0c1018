import { useEffect, useState } from "react";

import { useAppSelector } from "src/hooks/store";
import { useServices } from "src/hooks/useServices";
import { selectIsOnline } from "src/redux/device/deviceSlice";
import { reportBillingError } from "src/redux/entitlement/purchaseThunks";
import type { Services } from "src/services/Services";
import type { StoreBillingErrorCode, StoreProduct } from "src/services/storeBilling/StoreBilling";

type ProductsResult =
  | { status: "loading" }
  | { status: "loaded"; products: StoreProduct[] }
  | { status: "failed"; errorCode: StoreBillingErrorCode };

export type StoreProducts = ProductsResult & { retryLoad: () => void };

async function loadProducts(
  storeBilling: Services["storeBilling"],
  logger: Services["logger"],
): Promise<ProductsResult> {
  try {
    return { status: "loaded", products: await storeBilling.listProducts() };
  } catch (error) {
    return { status: "failed", errorCode: reportBillingError(logger, error) };
  }
}

/** Loads the store's products, and loads them again when connectivity changes. */
export function useStoreProducts(): StoreProducts {
  const { logger, storeBilling } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const [result, setResult] = useState<ProductsResult>({ status: "loading" });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    void loadProducts(storeBilling, logger).then((nextResult) => {
      if (isCurrent) {
        setResult(nextResult);
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [isOnline, logger, retryCount, storeBilling]);

  function retryLoad(): void {
    setResult({ status: "loading" });
    setRetryCount(retryCount + 1);
  }

  return { ...result, retryLoad };
}
