import * as v from "valibot";

import { callableSchemas } from "contracts/callables";
import { createFakeAuthClient } from "dev/fakes/fakeAuthClient";
import { pullRows } from "functions/src/sync/pullRows";
import { pushRows } from "functions/src/sync/pushRows";
import { createInMemoryRowStore } from "test/sync/createInMemoryRowStore";
import { createSyncDevice } from "test/sync/createSyncDevice";
import { createInterceptingClient } from "test/sync/createInterceptingClient";

export function buildUser(uid) {
  return { uid, isAnonymous: false, email: `${uid}@example.com`, providers: ["google"] };
}

/** The real `pushRows` and `pullRows` over one in-memory store per uid. */
export function createInMemoryServer() {
  const storesByUid = new Map();

  function getStore(uid) {
    storesByUid.set(uid, storesByUid.get(uid) ?? createInMemoryRowStore());
    return storesByUid.get(uid);
  }

  function handleRequest(name, request) {
    const data = v.parse(callableSchemas[name].request, request);
    const store = getStore(data.expectedUid);
    return name === "syncPush" ? pushRows(store, data, Date.now()) : pullRows(store, data);
  }

  return {
    getStore,
    getBodies: (uid) =>
      getStore(uid)
        .getRecords()
        .filter(({ table, row }) => table === "journalEntries" && row?.deleted === false)
        .map(({ row }) => row.body)
        .sort(),
    /** Returns a device that is signed in to `uid`, or signed out if it is null. */
    async createDevice(uid) {
      const auth = createFakeAuthClient(uid && buildUser(uid));
      const backend = createInterceptingClient({ call: handleRequest });
      const device = await createSyncDevice({ authClient: auth, backendClient: backend });
      return Object.assign(device, {
        backend,
        switchAccount: (nextUid) => auth.setUser(nextUid && buildUser(nextUid)),
      });
    },
  };
}
