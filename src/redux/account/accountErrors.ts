import { AuthError, type AuthErrorCode } from "src/services/auth/AuthClient";
import { BackendError, type BackendErrorCode } from "src/services/backend/BackendClient";

export const AUTH_TIMEOUT_MS = 15_000;

class AuthTimeoutError extends Error {
  override readonly name = "AuthTimeoutError";

  constructor() {
    super(`Authentication did not finish within ${AUTH_TIMEOUT_MS} ms`);
  }
}

export type AccountErrorCode = AuthErrorCode | BackendErrorCode;

export function getAccountErrorCode(error: unknown): AccountErrorCode {
  if (error instanceof AuthTimeoutError) {
    return "timeout";
  }
  return error instanceof AuthError || error instanceof BackendError ? error.code : "unknown";
}

/** Firebase cannot cancel a request, so `request` may still succeed after the timeout. */
export function limitToAuthTimeout(request: Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new AuthTimeoutError()), AUTH_TIMEOUT_MS);
    void request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
