import { DELETED_ROW_RETENTION_MS, MAX_BATCH_ROW_COUNT } from "contracts/sync";
import { DAY_MS, HOUR_MS } from "contracts/timeZones";
import { purgeDeletedData } from "functions/src/purgeDeletedData";
import { createFirestoreRowStore } from "functions/src/sync/createFirestoreRowStore";
import { pushRows } from "functions/src/sync/pushRows";
import { firestore } from "test/emulator/support/admin";
import { createSignedInClient } from "test/emulator/support/clients";
import { buildPushedEntries, buildPushedEntry, buildPushRequest } from "test/sync/pushRequests";

const EXPIRED_AGE_MS = DELETED_ROW_RETENTION_MS + HOUR_MS;

let client;

function pushWithAge(rows, ageMs) {
  return pushRows(createFirestoreRowStore(client.uid), buildPushRequest(rows), Date.now() - ageMs);
}

async function pullRowContents() {
  const { rows } = await client.call("syncPull", { expectedUid: client.uid, lastPulledAt: null });
  return rows.map(({ row }) => row);
}

beforeEach(async () => {
  client = await createSignedInClient();
});

describe("purgeDeletedData", () => {
  it("removes the text of every row that was deleted over 30 days ago", async () => {
    const rows = buildPushedEntries(MAX_BATCH_ROW_COUNT + 1, { deleted: true, body: "private" });
    await pushWithAge(rows, EXPIRED_AGE_MS);

    await purgeDeletedData.run();

    const { docs } = await firestore.collection(`users/${client.uid}/rows`).get();
    expect(docs).toHaveLength(rows.length);
    expect(JSON.stringify(docs.map((document) => document.data()))).not.toContain("private");
  });

  it("still reports a purged row to a device that has not pulled the delete", async () => {
    await pushWithAge([buildPushedEntry({ deleted: true })], EXPIRED_AGE_MS);

    await purgeDeletedData.run();

    expect(await pullRowContents()).toEqual([null]);
  });

  it("counts the 30 days from the push, independently of updatedAt", async () => {
    const rows = [buildPushedEntry({ deleted: true, updatedAt: 0 })];
    await pushWithAge(rows, DELETED_ROW_RETENTION_MS - HOUR_MS);

    await purgeDeletedData.run();

    expect(await pullRowContents()).toMatchObject([{ body: "original" }]);
  });

  it("keeps a row that was restored", async () => {
    await pushWithAge([buildPushedEntry({ deleted: true })], EXPIRED_AGE_MS);
    await pushWithAge([buildPushedEntry({ serverVersion: 1 })], EXPIRED_AGE_MS);

    await purgeDeletedData.run();

    expect(await pullRowContents()).toMatchObject([{ body: "original" }]);
  });

  it("completes an interrupted account deletion", async () => {
    await pushWithAge([buildPushedEntry()], 0);
    await firestore.doc(`deletionMarkers/${client.uid}`).set({ completedAt: null });

    await purgeDeletedData.run();

    expect(await firestore.doc(`users/${client.uid}`).listCollections()).toEqual([]);
  });

  it.each([
    ["keeps a deletion marker while a token can be valid", HOUR_MS, true],
    ["removes a deletion marker after a day", DAY_MS + HOUR_MS, false],
  ])("%s", async (_, ageMs, expectedExists) => {
    const marker = firestore.doc(`deletionMarkers/${client.uid}`);
    await marker.set({ completedAt: Date.now() - ageMs });

    await purgeDeletedData.run();

    expect(await marker.get()).toHaveProperty("exists", expectedExists);
  });
});
