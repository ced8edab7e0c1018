import { FieldPath, getFirestore } from "firebase-admin/firestore";
import type { CallableOptions } from "firebase-functions/https";
import * as v from "valibot";

import { prayerSessionSchema } from "contracts/content";
import { PRAYER_SESSION_PAGE_SIZE } from "contracts/library";
import { getOptionalUser } from "functions/src/authentication";
import { type Callable, defineCallable } from "functions/src/defineCallable";
import { isPremiumUser } from "functions/src/purchases/loadEntitlement";
import type { GetPurchaseVerifier } from "functions/src/purchases/PurchaseVerifier";

export function createListPrayerSessions(
  getVerifier: GetPurchaseVerifier,
  options?: CallableOptions<unknown>,
): Callable<"listPrayerSessions"> {
  return defineCallable(
    "listPrayerSessions",
    getOptionalUser,
    async ({ cursor }, caller) => {
      const query = getFirestore()
        .collection("prayerSessions")
        .orderBy(FieldPath.documentId())
        .limit(PRAYER_SESSION_PAGE_SIZE + 1);
      const [{ docs }, isPremium] = await Promise.all([
        (cursor === null ? query : query.startAfter(cursor)).get(),
        isPremiumUser(getVerifier, caller, Date.now()),
      ]);

      const page = docs
        .slice(0, PRAYER_SESSION_PAGE_SIZE)
        .map((snapshot) => v.parse(prayerSessionSchema, snapshot.data()));
      const cursorSession = docs.length > PRAYER_SESSION_PAGE_SIZE ? page.at(-1) : undefined;
      return {
        sessions: page.filter(({ premium }) => isPremium || !premium),
        lockedSessions: page
          .filter(({ premium }) => premium && !isPremium)
          .map(({ id, title, focus, minutes }) => ({ id, title, focus, minutes })),
        nextCursor: cursorSession?.id ?? null,
      };
    },
    options,
  );
}
