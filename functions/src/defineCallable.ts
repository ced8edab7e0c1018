import {
  type CallableFunction,
  type CallableOptions,
  HttpsError,
  onCall,
} from "firebase-functions/https";
import * as v from "valibot";

import {
  type CallableName,
  type CallableRequest,
  type CallableResponse,
  callableSchemas,
} from "contracts/callables";
import type { AuthData } from "functions/src/authentication";
import { describeIssue } from "functions/src/describeIssue";

export type Callable<Name extends CallableName> = CallableFunction<
  unknown,
  Promise<CallableResponse<Name>>
>;

/** Defines a callable whose `handleRequest` runs only for a valid request of an authorized caller. */
export function defineCallable<Name extends CallableName, AuthorizedCaller>(
  name: Name,
  authenticateCaller: (auth: AuthData) => AuthorizedCaller,
  handleRequest: (
    request: CallableRequest<Name>,
    caller: AuthorizedCaller,
  ) => Promise<CallableResponse<Name>>,
  options: CallableOptions<unknown> = {},
): Callable<Name> {
  return onCall(options, async ({ auth, data }) => {
    const caller = authenticateCaller(auth);
    const result = v.safeParse(callableSchemas[name].request, data, { abortEarly: true });
    if (!result.success) {
      throw new HttpsError("invalid-argument", describeIssue(result.issues[0]));
    }
    return handleRequest(result.output, caller);
  });
}
