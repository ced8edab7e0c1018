import type { CallableOptions } from "firebase-functions/https";
import * as v from "valibot";

import { thoughtSchema } from "contracts/content";
import { DEFAULT_THOUGHT_PAGE_SIZE, lockPremiumThoughts } from "contracts/library";
import { getOptionalUser } from "functions/src/authentication";
import { type Callable, defineCallable } from "functions/src/defineCallable";
import { queryPublishedThoughts } from "functions/src/library/thoughts";
import { isPremiumUser } from "functions/src/purchases/loadEntitlement";
import type { GetPurchaseVerifier } from "functions/src/purchases/PurchaseVerifier";

export function createListThoughts(
  getVerifier: GetPurchaseVerifier,
  options?: CallableOptions<unknown>,
): Callable<"listThoughts"> {
  return defineCallable(
    "listThoughts",
    getOptionalUser,
    async (request, caller) => {
      const now = Date.now();
      const pageSize = request.pageSize ?? DEFAULT_THOUGHT_PAGE_SIZE;
      let query = queryPublishedThoughts(now);
      if (request.type) {
        query = query.where("type", "==", request.type);
      }
      if (request.cursor) {
        query = query.startAfter(request.cursor.publishedAt, request.cursor.id);
      }
      const [{ docs }, isPremium] = await Promise.all([
        query.limit(pageSize + 1).get(),
        isPremiumUser(getVerifier, caller, now),
      ]);

      const page = docs
        .slice(0, pageSize)
        .map((snapshot) => v.parse(thoughtSchema, snapshot.data()));
      const cursorThought = docs.length > pageSize ? page.at(-1) : undefined;
      return {
        ...(isPremium ? { thoughts: page, lockedThoughts: [] } : lockPremiumThoughts(page)),
        nextCursor: cursorThought
          ? { publishedAt: cursorThought.publishedAt, id: cursorThought.id }
          : null,
      };
    },
    options,
  );
}
