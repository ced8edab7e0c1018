import { type CallableRequest, HttpsError } from "firebase-functions/https";

export type AuthData = CallableRequest["auth"];

export interface Caller {
  uid: string;
  isAnonymous: boolean;
  /** When the user last presented a credential. Refreshing the ID token does not change it. */
  signedInAt: number;
}

/** Accepts every call. Returns null if it has no ID token. */
export function getOptionalUser(auth: AuthData): Caller | null {
  if (!auth) {
    return null;
  }
  return {
    uid: auth.uid,
    isAnonymous: auth.token.firebase.sign_in_provider === "anonymous",
    signedInAt: auth.token.auth_time * 1000,
  };
}

/** Accepts any Firebase user, including an anonymous one. */
export function requireUser(auth: AuthData): Caller {
  const caller = getOptionalUser(auth);
  if (!caller) {
    throw new HttpsError("unauthenticated", "The request has no ID token");
  }
  return caller;
}

/** Accepts a Firebase user who is not anonymous. */
export function requireAccount(auth: AuthData): Caller {
  const caller = requireUser(auth);
  if (caller.isAnonymous) {
    throw new HttpsError("permission-denied", "The ID token belongs to an anonymous user");
  }
  return caller;
}
