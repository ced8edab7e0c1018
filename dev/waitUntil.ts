import { setTimeout as sleep } from "node:timers/promises";

/** Polls `isConditionMet` until it returns true. Rejects after `timeoutMs`. */
export async function waitUntil(
  isConditionMet: () => boolean | Promise<boolean>,
  { timeoutMs = 30_000, intervalMs = 50 } = {},
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await isConditionMet())) {
    if (Date.now() > deadline) {
      throw new Error(`${isConditionMet.name || "isConditionMet"} was false for ${timeoutMs} ms`);
    }
    await sleep(intervalMs);
  }
}
