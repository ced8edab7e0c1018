import type { CallableOptions } from "firebase-functions/https";
import * as v from "valibot";

import type { CallableResponse } from "contracts/callables";
import { thoughtSchema } from "contracts/content";
import { lockThought } from "contracts/library";
import { getOptionalUser } from "functions/src/authentication";
import { type Callable, defineCallable } from "functions/src/defineCallable";
import { getThoughtCollection } from "functions/src/library/thoughts";
import { isPremiumUser } from "functions/src/purchases/loadEntitlement";
import type { GetPurchaseVerifier } from "functions/src/purchases/PurchaseVerifier";

export function createGetThought(
  getVerifier: GetPurchaseVerifier,
  options?: CallableOptions<unknown>,
): Callable<"getThought"> {
  return defineCallable(
    "getThought",
    getOptionalUser,
    async ({ id }, caller): Promise<CallableResponse<"getThought">> => {
      const now = Date.now();
      const snapshot = await getThoughtCollection().doc(id).get();
      const thought = v.parse(v.optional(thoughtSchema), snapshot.data());
      if (!thought || thought.publishedAt > now) {
        return { status: "not_found" };
      }
      if (thought.premium && !(await isPremiumUser(getVerifier, caller, now))) {
        return { status: "locked", lockedThought: lockThought(thought) };
      }
      return { status: "available", thought };
    },
    options,
  );
}
