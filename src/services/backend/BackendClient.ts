import type {
  CallableName,
  CallableRequest,
  CallableResponse,
  ErrorDetails,
} from "contracts/callables";

/** After "unreachable", "timeout" or "server-error", the server may have applied the request. */
export type BackendErrorCode =
  | "unreachable"
  | "timeout"
  | "unauthenticated"
  | "permission-denied"
  | "invalid-request"
  | "invalid-response"
  | "server-error"
  | ErrorDetails["reason"];

export class BackendError extends Error {
  override readonly name = "BackendError";
  readonly code: BackendErrorCode;

  constructor(code: BackendErrorCode, options?: ErrorOptions) {
    super(`The backend call failed with code "${code}"`, options);
    this.code = code;
  }
}

export interface BackendClient {
  /** Calls a Cloud Function as the current user. Rejects with a BackendError. */
  call<Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
  ): Promise<CallableResponse<Name>>;
}
