import { AuthError, type AuthErrorCode } from "src/services/auth/AuthClient";
import { BackendError, type BackendErrorCode } from "src/services/backend/BackendClient";
import { TimeoutError } from "src/services/concurrency/timeout";

export type AccountErrorCode = AuthErrorCode | BackendErrorCode;

export function getAccountErrorCode(error: unknown): AccountErrorCode {
  if (error instanceof TimeoutError) {
    return "timeout";
  }
  return error instanceof AuthError || error instanceof BackendError ? error.code : "unknown";
}
