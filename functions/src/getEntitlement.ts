import type { CallableOptions } from "firebase-functions/https";

import { NO_ENTITLEMENT } from "contracts/entitlement";
import { getOptionalUser } from "functions/src/authentication";
import { type Callable, defineCallable } from "functions/src/defineCallable";
import { loadEntitlement } from "functions/src/purchases/loadEntitlement";
import type { GetPurchaseVerifier } from "functions/src/purchases/PurchaseVerifier";

export function createGetEntitlement(
  getVerifier: GetPurchaseVerifier,
  options?: CallableOptions<unknown>,
): Callable<"getEntitlement"> {
  return defineCallable(
    "getEntitlement",
    getOptionalUser,
    async (_request, caller) =>
      caller ? loadEntitlement(getVerifier, caller.uid, Date.now()) : NO_ENTITLEMENT,
    options,
  );
}
