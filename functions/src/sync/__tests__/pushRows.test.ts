import { DELETED_ROW_RETENTION_MS } from "contracts/sync";
import { DAY_MS, HOUR_MS } from "contracts/timeZones";
import { pushRows } from "functions/src/sync/pushRows";
import { createInMemoryRowStore } from "test/sync/createInMemoryRowStore";
import { BASE_TIME, buildPushedEntry, buildPushRequest } from "test/sync/pushRequests";

const NOW = BASE_TIME + DAY_MS;
const [EARLIER, LATER, LATEST] = [BASE_TIME + 1, BASE_TIME + 2, BASE_TIME + 3];

let store;

/** Pushes an edit that is based on version 1 unless `overrides` sets serverVersion. */
async function pushEdit(installationId, overrides, now = NOW) {
  const rows = [buildPushedEntry({ serverVersion: 1, ...overrides })];
  const { results } = await pushRows(store, buildPushRequest(rows, installationId), now);
  return results[0];
}

function getVisibleTexts() {
  const rows = store.getRecords().flatMap(({ row }) => (row && !row.deleted ? [row] : []));
  return {
    entry: rows.find((row) => row.id === "entry")?.body,
    copies: rows.filter((row) => row.conflictOfId === "entry").map((row) => row.body),
  };
}

beforeEach(async () => {
  store = createInMemoryRowStore();
  await pushEdit("a", { serverVersion: 0 });
});

describe("an edit of the current version", () => {
  it("is accepted even if its updatedAt is older", async () => {
    const result = await pushEdit("b", { body: "B", updatedAt: BASE_TIME - HOUR_MS });

    expect(result).toMatchObject({ status: "accepted", serverVersion: 2 });
    expect(getVisibleTexts()).toEqual({ entry: "B", copies: [] });
  });

  it("has its updatedAt clamped to the server time", async () => {
    const result = await pushEdit("b", { body: "B", updatedAt: NOW + HOUR_MS });

    expect(result.updatedAt).toBe(NOW);
  });
});

describe("concurrent edits", () => {
  it("copies the stored text when the pushed edit is later", async () => {
    await pushEdit("a", { body: "A", updatedAt: EARLIER });
    await pushEdit("b", { body: "B", updatedAt: LATER });

    expect(getVisibleTexts()).toEqual({ entry: "B", copies: ["A"] });
  });

  it("copies the pushed text and returns the winner when the stored edit is later", async () => {
    await pushEdit("a", { body: "A", updatedAt: LATER });
    const result = await pushEdit("b", { body: "B", updatedAt: EARLIER });

    expect(getVisibleTexts()).toEqual({ entry: "A", copies: ["B"] });
    expect(result.winner.row).toMatchObject({ body: "A", serverVersion: 2, dirty: false });
  });

  it("prefers a later edit to one whose updatedAt was clamped", async () => {
    await pushEdit("a", { body: "A", updatedAt: NOW + HOUR_MS });
    await pushEdit("b", { body: "B", updatedAt: NOW + 1 }, NOW + 1);

    expect(getVisibleTexts()).toEqual({ entry: "B", copies: ["A"] });
  });

  it("copies an entry that differs only in its title", async () => {
    await pushEdit("a", { title: "A", updatedAt: EARLIER });
    await pushEdit("b", { title: "B", updatedAt: LATER });

    expect(getVisibleTexts().copies).toHaveLength(1);
  });

  it("makes no copy of an identical text", async () => {
    await pushEdit("a", { body: "same", updatedAt: EARLIER });
    await pushEdit("b", { body: "same", updatedAt: LATER });

    expect(getVisibleTexts()).toEqual({ entry: "same", copies: [] });
  });

  it("keeps only the later edit in a table other than the journal", async () => {
    const rows = [LATER, EARLIER].map((savedAt) => ({
      table: "savedVerses",
      row: {
        id: "John.3.16",
        savedAt,
        updatedAt: savedAt,
        deleted: false,
        dirty: true,
        serverVersion: 0,
      },
      unconfirmedEdits: [],
    }));

    await pushRows(store, buildPushRequest(rows), NOW);

    expect(store.getRecords().slice(1)).toMatchObject([{ row: { savedAt: LATER } }]);
  });
});

describe("a delete and an edit that is concurrent with it", () => {
  const edit = { body: "edited" };
  const deletion = { deleted: true };

  it.each([
    ["a later edit restores the entry", deletion, EARLIER, edit, LATER, "edited", []],
    ["an earlier edit becomes a copy", deletion, LATER, edit, EARLIER, undefined, ["edited"]],
    ["a later delete copies the edit", edit, EARLIER, deletion, LATER, undefined, ["edited"]],
    ["an earlier delete is discarded", edit, LATER, deletion, EARLIER, "edited", []],
  ])("%s", async (_, first, firstUpdatedAt, second, secondUpdatedAt, entry, copies) => {
    await pushEdit("a", { ...first, updatedAt: firstUpdatedAt });
    await pushEdit("b", { ...second, updatedAt: secondUpdatedAt });

    expect(getVisibleTexts()).toEqual({ entry, copies });
  });
});

describe("a lost response", () => {
  const firstEdit = { body: "first", updatedAt: EARLIER };
  const secondEdit = { body: "second", updatedAt: LATER, unconfirmedEdits: [EARLIER] };

  it("returns the same result for a repeated push with a clamped updatedAt", async () => {
    const edit = { body: "A", updatedAt: NOW + HOUR_MS };
    const expectedResult = await pushEdit("a", edit);

    expect(await pushEdit("a", edit, NOW + 1000)).toEqual(expectedResult);
  });

  it("makes no copy for the device's next edit", async () => {
    await pushEdit("a", firstEdit);
    await pushEdit("a", secondEdit);

    expect(getVisibleTexts()).toEqual({ entry: "second", copies: [] });
  });

  it("ignores a delayed request that arrives after the device's next edit", async () => {
    await pushEdit("a", secondEdit);
    await pushEdit("a", firstEdit);

    expect(getVisibleTexts()).toEqual({ entry: "second", copies: [] });
  });

  it("makes no copy when another device has edited the pushed text since", async () => {
    await pushEdit("a", firstEdit);
    await pushEdit("b", { body: "B", updatedAt: LATEST, serverVersion: 2 });
    await pushEdit("a", firstEdit);

    expect(getVisibleTexts()).toEqual({ entry: "B", copies: [] });
  });

  it("does not match unconfirmedEdits against another device's updatedAt", async () => {
    await pushEdit("b", { body: "B", updatedAt: EARLIER });
    await pushEdit("a", secondEdit);

    expect(getVisibleTexts()).toEqual({ entry: "second", copies: ["B"] });
  });

  it("copies the device's own edit if the device does not list it, as after a restore", async () => {
    await pushEdit("a", firstEdit);
    await pushEdit("a", { ...secondEdit, unconfirmedEdits: [] });

    expect(getVisibleTexts()).toEqual({ entry: "second", copies: ["first"] });
  });

  it("does not overwrite a conflict copy that the user has edited", async () => {
    await pushEdit("b", { body: "B", updatedAt: LATEST });
    await pushEdit("a", firstEdit);
    const copy = store.getRecords().at(-1).row;
    await pushEdit("b", { ...copy, body: "edited copy", updatedAt: LATEST });

    await pushEdit("a", firstEdit);

    expect(getVisibleTexts()).toEqual({ entry: "B", copies: ["edited copy"] });
  });
});

describe("a row at version 0", () => {
  it("makes no copy of a version that a later version was based on", async () => {
    await pushEdit("a", { body: "A", updatedAt: LATER });
    await pushEdit("b", { serverVersion: 0 });

    expect(getVisibleTexts()).toEqual({ entry: "A", copies: [] });
  });

  it("keeps both texts if the server has never received the pushed one", async () => {
    await pushEdit("a", { body: "imported", updatedAt: LATER, serverVersion: 0 });

    expect(getVisibleTexts()).toEqual({ entry: "imported", copies: ["original"] });
  });
});

describe("a purged row", () => {
  beforeEach(async () => {
    await pushEdit("a", { deleted: true, updatedAt: LATER });
    store.purgeDeletedRows(NOW + DELETED_ROW_RETENTION_MS);
  });

  it("is not restored by an unedited row at version 0", async () => {
    const result = await pushEdit("b", { serverVersion: 0 });

    expect(result.winner).toEqual({ table: "journalEntries", id: "entry", row: null });
    expect(getVisibleTexts()).toEqual({ entry: undefined, copies: [] });
  });

  it("preserves an earlier concurrent edit as a copy", async () => {
    await pushEdit("b", { body: "B", updatedAt: EARLIER });

    expect(getVisibleTexts()).toEqual({ entry: undefined, copies: ["B"] });
  });

  it("is restored by a later edit", async () => {
    await pushEdit("b", { body: "B", updatedAt: LATEST });

    expect(getVisibleTexts()).toEqual({ entry: "B", copies: [] });
  });
});

describe("validation", () => {
  it.each([
    { body: "private".repeat(2000) },
    { kind: "private" },
    { updatedAt: "private" },
    { private: true },
  ])("quotes no submitted text in the reason for invalid row %#", async (overrides) => {
    const result = await pushEdit("a", overrides);

    expect(result).toEqual({ status: "invalid", reason: expect.not.stringContaining("private") });
  });
});
