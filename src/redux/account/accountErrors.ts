import { AuthError, type AuthErrorCode } from "src/services/auth/AuthClient";
import { BackendError, type BackendErrorCode } from "src/services/backend/BackendClient";
import { TimeoutError, waitWithTimeout } from "src/services/concurrency/timeout";

export const AUTH_TIMEOUT_MS = 15_000;

export type AccountErrorCode = AuthErrorCode | BackendErrorCode;

export function getAccountErrorCode(error: unknown): AccountErrorCode {
  if (error instanceof TimeoutError) {
    return "timeout";
  }
  return error instanceof AuthError || error instanceof BackendError ? error.code : "unknown";
}

/** Firebase cannot cancel a request, so `request` may still succeed after the timeout. */
export function limitToAuthTimeout(request: Promise<void>): Promise<void> {
  return waitWithTimeout(request, AUTH_TIMEOUT_MS);
}
