import { MAX_BATCH_BYTES, MAX_BATCH_ROW_COUNT } from "contracts/sync";
import { HOUR_MS } from "contracts/timeZones";
import { pullRows } from "functions/src/sync/pullRows";
import { pushRows } from "functions/src/sync/pushRows";
import { createInMemoryRowStore } from "test/sync/createInMemoryRowStore";
import {
  BASE_TIME,
  buildPushedEntries,
  buildPushedEntry,
  buildPushRequest,
} from "test/sync/pushRequests";

async function createStoreWithRows(rows) {
  const store = createInMemoryRowStore();
  await pushRows(store, buildPushRequest(rows), BASE_TIME);
  return store;
}

async function pullAllPages(store) {
  const pages = [await pullRows(store, { lastPulledAt: null })];
  while (pages.at(-1).hasMore) {
    pages.push(await pullRows(store, { lastPulledAt: pages.at(-1).lastPulledAt }));
  }
  return pages;
}

describe("pullRows", () => {
  it("splits rows into pages of MAX_BATCH_ROW_COUNT", async () => {
    const store = await createStoreWithRows(buildPushedEntries(MAX_BATCH_ROW_COUNT + 1));

    const pages = await pullAllPages(store);

    expect(pages.map((page) => page.rows.length)).toEqual([MAX_BATCH_ROW_COUNT, 1]);
  });

  it("ends a page at MAX_BATCH_BYTES of UTF-8 without skipping a row", async () => {
    const rows = buildPushedEntries(50, { body: "愛".repeat(10_000) });

    const pages = await pullAllPages(await createStoreWithRows(rows));

    expect(Buffer.byteLength(JSON.stringify(pages[0].rows))).toBeLessThan(MAX_BATCH_BYTES);
    expect(pages.flatMap((page) => page.rows.map(({ id }) => id))).toEqual(
      rows.map(({ row }) => row.id),
    );
  });

  it("keeps lastPulledAt when nothing has changed", async () => {
    const store = await createStoreWithRows([buildPushedEntry()]);
    const { lastPulledAt } = await pullRows(store, { lastPulledAt: null });

    expect(await pullRows(store, { lastPulledAt })).toEqual({
      rows: [],
      lastPulledAt,
      hasMore: false,
    });
  });

  it("returns a row that was written after the server clock moved back", async () => {
    const store = await createStoreWithRows([buildPushedEntry()]);
    const { lastPulledAt } = await pullRows(store, { lastPulledAt: null });
    await pushRows(store, buildPushRequest([buildPushedEntry({ id: "new" })]), BASE_TIME - HOUR_MS);

    const { rows } = await pullRows(store, { lastPulledAt });

    expect(rows).toMatchObject([{ id: "new" }]);
  });
});
