export interface AppleTokenRevoker {
  /** Ends the Sign in with Apple authorization for which `authorizationCode` was issued. */
  revokeToken(authorizationCode: string): Promise<void>;
}
