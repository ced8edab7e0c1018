import { limitCacheSize } from "src/domain/prayer/publishedSessions";

const ANDROID_VALUE_LIMIT_BYTES = 2_000_000;

it("keeps the cache of a large library below Android's limit on one value", () => {
  const steps = Array.from({ length: 40 }, () => ({ text: "祈".repeat(500), seconds: 30 }));
  const sessions = Array.from({ length: 100 }, (_, index) => ({ id: `session-${index}`, steps }));

  const cache = limitCacheSize({ sessions, lockedSessions: [] });

  expect(cache.sessions.length).toBeGreaterThan(0);
  expect(Buffer.byteLength(JSON.stringify(cache))).toBeLessThan(ANDROID_VALUE_LIMIT_BYTES);
});
