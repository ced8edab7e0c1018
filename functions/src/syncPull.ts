import { requireAccount } from "functions/src/authentication";
import { defineCallable } from "functions/src/defineCallable";
import { assertExpectedUid } from "functions/src/sync/assertExpectedUid";
import { createFirestoreRowStore } from "functions/src/sync/createFirestoreRowStore";
import { pullRows } from "functions/src/sync/pullRows";

export const syncPull = defineCallable("syncPull", requireAccount, (request, { uid }) => {
  assertExpectedUid(request.expectedUid, uid);
  return pullRows(createFirestoreRowStore(uid), request);
});
