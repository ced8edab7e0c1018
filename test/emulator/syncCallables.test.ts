import { MAX_BATCH_ROW_COUNT } from "contracts/sync";
import { createFirebaseBackendClient } from "src/services/backend/firebaseBackendClient";
import { firestore } from "test/emulator/support/admin";
import {
  createAnonymousClient,
  createSignedInClient,
  createSignedOutClient,
} from "test/emulator/support/clients";
import { buildGateSchedule, buildPrayerRequest } from "test/support/builders/rows";
import { buildPushedEntries, buildPushedEntry, buildPushRequest } from "test/sync/pushRequests";

const PULL_REQUEST = { lastPulledAt: null };
const PUSH_REQUEST = buildPushRequest([buildPushedEntry()]);

function callSyncPush({ functions, uid }, rows, installationId = undefined) {
  const request = { ...buildPushRequest(rows, installationId), expectedUid: uid };
  return createFirebaseBackendClient(functions).call("syncPush", request);
}

function callSyncPull({ functions, uid }) {
  const request = { ...PULL_REQUEST, expectedUid: uid };
  return createFirebaseBackendClient(functions).call("syncPull", request);
}

async function pullBodies(client) {
  const { rows } = await callSyncPull(client);
  return rows.map(({ row }) => row.body);
}

describe.each([
  ["syncPush", (expectedUid) => ({ ...PUSH_REQUEST, expectedUid })],
  ["syncPull", (expectedUid) => ({ ...PULL_REQUEST, expectedUid })],
  ["deleteAccount", () => ({ appleAuthorizationCode: null })],
])("%s", (name, buildRequest) => {
  it("rejects a call without a token", async () => {
    const response = createSignedOutClient().call(name, buildRequest("uid"));

    await expect(response).rejects.toHaveProperty("code", "functions/unauthenticated");
  });

  it("rejects an anonymous token", async () => {
    const client = await createAnonymousClient();

    const response = client.call(name, buildRequest(client.uid));

    await expect(response).rejects.toHaveProperty("code", "functions/permission-denied");
  });

  it("rejects another user's uid in the payload and leaves that user's rows", async () => {
    const [client, owner] = [await createSignedInClient(), await createSignedInClient()];
    await callSyncPush(owner, [buildPushedEntry({ body: "owner" })]);

    const response = client.call(name, { ...buildRequest(client.uid), uid: owner.uid });

    await expect(response).rejects.toHaveProperty("code", "functions/invalid-argument");
    expect(await pullBodies(owner)).toEqual(["owner"]);
  });
});

describe.each([
  ["syncPush", PUSH_REQUEST],
  ["syncPull", PULL_REQUEST],
])("the account check of %s", (name, request) => {
  it("rejects a request without expectedUid", async () => {
    const client = await createSignedInClient();

    const response = client.call(name, request);

    await expect(response).rejects.toHaveProperty("code", "functions/invalid-argument");
  });

  it("rejects another user's uid as expectedUid", async () => {
    const [client, owner] = [await createSignedInClient(), await createSignedInClient()];

    const response = client.call(name, { ...request, expectedUid: owner.uid });

    await expect(response).rejects.toHaveProperty("code", "functions/permission-denied");
  });

  it("rejects a deleted user's unexpired token and writes nothing", async () => {
    const client = await createSignedInClient();
    await client.call("deleteAccount", { appleAuthorizationCode: null });

    const response = createFirebaseBackendClient(client.functions).call(name, {
      ...request,
      expectedUid: client.uid,
    });

    await expect(response).rejects.toHaveProperty("code", "account-deleted");
    expect(await firestore.doc(`users/${client.uid}`).listCollections()).toEqual([]);
  });
});

describe.each([
  ["prayerRequests", buildPrayerRequest({ id: "row" })],
  ["gateSchedules", buildGateSchedule({ id: "row" })],
])("a row of %s", (table, row) => {
  async function createOwner() {
    const owner = await createSignedInClient();
    await callSyncPush(owner, [{ table, row, unconfirmedEdits: [] }]);
    return owner;
  }

  it("is not returned to another user", async () => {
    await createOwner();
    const otherUser = await createSignedInClient();

    const { rows } = await callSyncPull(otherUser);

    expect(rows).toEqual([]);
  });

  it("is unchanged after another user deletes the same id", async () => {
    const owner = await createOwner();
    const deletedRow = { ...row, deleted: true, serverVersion: 1, updatedAt: row.updatedAt + 1 };

    await callSyncPush(await createSignedInClient(), [
      { table, row: deletedRow, unconfirmedEdits: [] },
    ]);

    const { rows } = await callSyncPull(owner);
    expect(rows).toEqual([{ table, id: "row", row: { ...row, dirty: false, serverVersion: 1 } }]);
  });
});

describe("pushing and pulling", () => {
  it("returns a pushed row to another device of the account", async () => {
    const phone = await createSignedInClient();
    const tablet = await createSignedInClient(phone.email);
    const { table, row } = buildPushedEntry();
    await callSyncPush(phone, [buildPushedEntry()]);

    const { rows } = await callSyncPull(tablet);

    expect(rows).toEqual([{ table, id: row.id, row: { ...row, dirty: false, serverVersion: 1 } }]);
  });

  it("separates the rows of two users that have the same id", async () => {
    const [first, second] = [await createSignedInClient(), await createSignedInClient()];

    await callSyncPush(first, [buildPushedEntry({ body: "first" })]);
    await callSyncPush(second, [buildPushedEntry({ body: "second" })]);

    expect([await pullBodies(first), await pullBodies(second)]).toEqual([["first"], ["second"]]);
  });

  it("preserves a text with a NUL character and an unpaired surrogate", async () => {
    const client = await createSignedInClient();
    const body = `a\0b${"🙏".slice(0, 1)}`;

    await callSyncPush(client, [buildPushedEntry({ body })]);

    expect(await pullBodies(client)).toEqual([body]);
  });

  it("keeps both texts when two devices push one entry simultaneously", async () => {
    const client = await createSignedInClient();

    await Promise.all(
      ["a", "b"].map((name) => callSyncPush(client, [buildPushedEntry({ body: name })], name)),
    );

    const bodies = await pullBodies(client);
    expect(bodies.sort()).toEqual(["a", "b"]);
  });

  it("recognizes a repeated push of a stored row", async () => {
    const client = await createSignedInClient();
    const expectedResponse = await callSyncPush(client, [buildPushedEntry()]);

    expect(await callSyncPush(client, [buildPushedEntry()])).toEqual(expectedResponse);
  });

  it.each([
    ["an id that contains a slash", buildPushedEntry({ id: "a/b/c" })],
    ["a premium field", buildPushedEntry({ premium: true })],
    ["a role field", buildPushedEntry({ role: "admin" })],
    ["a uid field", { ...buildPushedEntry(), uid: "other" }],
    ["an unknown table", { ...buildPushedEntry(), table: "entitlements" }],
    ["an empty body", buildPushedEntry({ body: "" })],
    ["no fields", null],
  ])("rejects only the row with %s", async (_, invalidRow) => {
    const client = await createSignedInClient();
    const [first, last] = buildPushedEntries(2, { body: "valid" });

    const { results } = await callSyncPush(client, [first, invalidRow, last]);

    expect(results.map(({ status }) => status)).toEqual(["accepted", "invalid", "accepted"]);
    expect(await pullBodies(client)).toEqual(["valid", "valid"]);
  });

  it.each([
    ["rows", buildPushedEntries(MAX_BATCH_ROW_COUNT + 1)],
    ["bytes", buildPushedEntries(100, { body: "a".repeat(10_000) })],
  ])("rejects a batch with too many %s", async (_, rows) => {
    const client = await createSignedInClient();

    await expect(callSyncPush(client, rows)).rejects.toHaveProperty("code", "invalid-request");
    expect(await pullBodies(client)).toEqual([]);
  });
});
