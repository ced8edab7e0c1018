import { type CallableOptions, HttpsError } from "firebase-functions/https";

import type { ErrorDetails } from "contracts/callables";
import { MINUTE_MS } from "contracts/timeZones";
import { deleteUserData } from "functions/src/account/accountDeletion";
import type { AppleTokenRevoker } from "functions/src/account/AppleTokenRevoker";
import { hasDeletionStarted } from "functions/src/account/deletionMarkers";
import { type Caller, requireAccount } from "functions/src/authentication";
import { type Callable, defineCallable } from "functions/src/defineCallable";

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

function requireRecentSignIn(caller: Caller): void {
  if (Date.now() - caller.signedInAt > MAX_SIGN_IN_AGE_MS) {
    const details: ErrorDetails = { reason: "recent-sign-in-required" };
    const message = `auth_time must be within the last ${MAX_SIGN_IN_AGE_MS} ms`;
    throw new HttpsError("failed-precondition", message, details);
  }
}

export function createDeleteAccount(
  appleTokenRevoker: AppleTokenRevoker,
  options?: CallableOptions<unknown>,
): Callable<"deleteAccount"> {
  return defineCallable(
    "deleteAccount",
    requireAccount,
    async ({ appleAuthorizationCode }, caller) => {
      // A repeated call skips both steps: its appleAuthorizationCode is consumed, and
      // its user may be unable to sign in.
      if (!(await hasDeletionStarted(caller.uid))) {
        requireRecentSignIn(caller);
        if (appleAuthorizationCode !== null) {
          await appleTokenRevoker.revokeToken(appleAuthorizationCode);
        }
      }
      await deleteUserData(caller.uid, Date.now());
      return null;
    },
    { timeoutSeconds: 540, ...options },
  );
}
