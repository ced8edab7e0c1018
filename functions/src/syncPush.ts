import { requireAccount } from "functions/src/authentication";
import { defineCallable } from "functions/src/defineCallable";
import { assertExpectedUid } from "functions/src/sync/assertExpectedUid";
import { createFirestoreRowStore } from "functions/src/sync/createFirestoreRowStore";
import { pushRows } from "functions/src/sync/pushRows";

export const syncPush = defineCallable("syncPush", requireAccount, (request, { uid }) => {
  assertExpectedUid(request.expectedUid, uid);
  return pushRows(createFirestoreRowStore(uid), request, Date.now());
});
