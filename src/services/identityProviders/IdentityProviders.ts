import type { SignInCredential } from "src/services/auth/AuthClient";

export interface AppleAuthorization {
  credential: SignInCredential;
  /** Valid once, for five minutes. The server needs it to revoke the authorization. */
  authorizationCode: string | null;
}

/** The native Apple and Google sign-in sheets. A request resolves with null if it is cancelled. */
export interface IdentityProviders {
  isAppleAvailable(): boolean;
  requestAppleAuthorization(): Promise<AppleAuthorization | null>;
  requestGoogleCredential(): Promise<SignInCredential | null>;
}

export interface AppleSignInButtonProps {
  onPress: () => void;
}
