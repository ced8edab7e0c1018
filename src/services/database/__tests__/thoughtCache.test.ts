import { createTaskQueue } from "src/services/concurrency/taskQueue";
import { createThoughtCache } from "src/services/database/thoughtCache";
import { buildThought } from "test/support/builders/thoughts";
import { createMemoryStorage } from "test/support/phone/memoryStorage";

const FIRST = buildThought({ id: "first" });
const SECOND = buildThought({ id: "second" });

function createCache() {
  const storage = createMemoryStorage();
  return { storage, cache: createThoughtCache(storage, createTaskQueue()) };
}

it("writes only the thoughts that changed", async () => {
  const { cache, storage } = createCache();
  await cache.replaceAll([FIRST]);

  await cache.replaceAll([FIRST, SECOND]);

  expect(storage.writtenEntries).toHaveLength(2);
});

it("skips an invalid value and reads the others", async () => {
  const { cache, storage } = createCache();
  await cache.replaceAll([FIRST, SECOND]);
  storage.values.set("doorpost:thought:first", "{");

  expect(await cache.readAll()).toEqual([SECOND]);
});

it("removes a value that a partly failed write stored", async () => {
  const { cache, storage } = createCache();
  storage.shouldFailWrite = (key) => key.endsWith("second");
  await expect(cache.replaceAll([FIRST, SECOND])).rejects.toThrow();
  storage.shouldFailWrite = () => false;

  await cache.replaceAll([]);

  expect(storage.values.size).toBe(0);
});
