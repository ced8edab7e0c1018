import { AuthError } from "src/services/auth/AuthClient";
import { BackendError } from "src/services/backend/BackendClient";
import type { Logger } from "src/services/logger/Logger";
import { StoreBillingError } from "src/services/storeBilling/StoreBilling";

/** Logs `error` unless it only means that the device is offline or has no usable store. */
export function logUnexpectedError(logger: Logger, error: unknown): void {
  const hasCode =
    error instanceof AuthError ||
    error instanceof BackendError ||
    error instanceof StoreBillingError;
  if (!hasCode || !["unreachable", "storeUnreachable", "notAllowed"].includes(error.code)) {
    logger.logError(error);
  }
}
