/** `unavailable`: the phone has no passcode, and therefore no biometrics either. */
export type AuthenticationResult = "succeeded" | "failed" | "unavailable";

export interface OwnerPrivacy {
  /** Asks for Face ID, a fingerprint or the passcode. `reason` is shown to the user. */
  authenticateOwner(reason: string): Promise<AuthenticationResult>;
  hideInAppSwitcher(): Promise<void>;
  showInAppSwitcher(): Promise<void>;
}
