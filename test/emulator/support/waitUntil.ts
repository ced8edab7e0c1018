const WAIT_TIMEOUT_MS = 30_000;

export async function waitUntil(isMet) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await isMet())) {
    if (Date.now() > deadline) {
      throw new Error(`isMet stayed false for ${WAIT_TIMEOUT_MS} ms`);
    }
    await new Promise((resolve) => setTimeout(resolve, 50));
  }
}
