import type { Unsubscribe } from "src/services/Unsubscribe";

/** The proof of identity for a sign-in or a reauthentication. */
export type SignInCredential =
  | { provider: "email"; email: string; link: string }
  | { provider: "apple"; idToken: string; rawNonce: string }
  | { provider: "google"; idToken: string };

export type SignInProvider = SignInCredential["provider"];

export interface AuthUser {
  uid: string;
  /** An anonymous user only holds a purchase. The app shows it as signed out and does not sync. */
  isAnonymous: boolean;
  email: string | null;
  providers: SignInProvider[];
}

export type AuthErrorCode =
  | "unreachable"
  /** The address is malformed, or is not the one to which the link was sent. */
  | "invalid-email"
  /** The link is expired, already used or malformed. */
  | "invalid-link"
  | "invalid-credential"
  /** The address belongs to an account that uses another provider. */
  | "provider-conflict"
  /** A reauthentication presented the credential of another user. */
  | "user-mismatch"
  | "user-disabled"
  | "signed-out"
  | "too-many-requests"
  | "unknown";

export class AuthError extends Error {
  override readonly name = "AuthError";
  readonly code: AuthErrorCode;

  constructor(code: AuthErrorCode, options?: ErrorOptions) {
    super(`Authentication failed with code "${code}"`, options);
    this.code = code;
  }
}

/** Every method that returns a promise rejects with an AuthError. */
export interface AuthClient {
  /** Resolves after the persisted session is restored. */
  getCurrentUser(): Promise<AuthUser | null>;
  /** Calls `listener` asynchronously with the restored user, then whenever the uid changes. */
  addUserListener(listener: (user: AuthUser | null) => void): Unsubscribe;
  sendEmailLink(email: string): Promise<void>;
  isEmailLink(url: string): boolean;
  /** Replaces the current user, including an anonymous one. */
  signIn(credential: SignInCredential): Promise<AuthUser>;
  /** Creates an anonymous user only if there is no current user, which it otherwise returns. */
  signInAnonymously(): Promise<AuthUser>;
  /** Renews the sign-in time of the current user, as `deleteAccount` requires. */
  reauthenticate(credential: SignInCredential): Promise<void>;
  signOut(): Promise<void>;
}
