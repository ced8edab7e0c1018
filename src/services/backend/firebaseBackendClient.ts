import { type Functions, FunctionsError, httpsCallable } from "firebase/functions";
import * as v from "valibot";

import { callableSchemas, errorDetailsSchema } from "contracts/callables";
import {
  type BackendClient,
  BackendError,
  type BackendErrorCode,
} from "src/services/backend/BackendClient";

/** Long enough to upload a full sync batch at 150 kbit/s. */
const DEFAULT_TIMEOUT_MS = 60_000;

const ERROR_CODES_BY_FIREBASE_CODE: Record<string, BackendErrorCode> = {
  "functions/deadline-exceeded": "timeout",
  "functions/invalid-argument": "invalid-request",
  "functions/permission-denied": "permission-denied",
  "functions/unauthenticated": "unauthenticated",
};

function getErrorCode(error: FunctionsError): BackendErrorCode {
  if (v.is(errorDetailsSchema, error.details)) {
    return error.details.reason;
  }
  // The SDK gives a network failure the code "internal"; only the HTTP status in the message differs.
  if (error.message.endsWith("[0]")) {
    return "unreachable";
  }
  return ERROR_CODES_BY_FIREBASE_CODE[error.code] ?? "server-error";
}

function throwBackendError(error: unknown): never {
  const code = error instanceof FunctionsError ? getErrorCode(error) : "invalid-response";
  throw new BackendError(code, { cause: error });
}

export function createFirebaseBackendClient(
  functions: Functions,
  timeoutMs: number = DEFAULT_TIMEOUT_MS,
): BackendClient {
  return {
    async call(name, request) {
      const callFunction = httpsCallable(functions, name, { timeout: timeoutMs });
      const { data } = await callFunction(request).catch(throwBackendError);
      const result = v.safeParse(callableSchemas[name].response, data, { abortEarly: true });
      if (!result.success) {
        // The issues are not attached as the cause, because they contain the user's rows.
        throw new BackendError("invalid-response");
      }
      return result.output;
    },
  };
}
