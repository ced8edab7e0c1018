import { waitWithTimeout } from "src/services/concurrency/timeout";

const AUTH_TIMEOUT_MS = 15_000;

/** Firebase cannot cancel a request, so `request` may still succeed after the timeout. */
export function waitWithAuthTimeout(request: Promise<void>): Promise<void> {
  return waitWithTimeout(request, AUTH_TIMEOUT_MS);
}
