import type { AppleTokenRevoker } from "functions/src/account/AppleTokenRevoker";

export const EXPIRED_AUTHORIZATION_CODE = "expired-authorization-code";

export const fakeAppleTokenRevoker: AppleTokenRevoker = {
  revokeToken(authorizationCode) {
    return authorizationCode === EXPIRED_AUTHORIZATION_CODE
      ? Promise.reject(new Error("invalid_grant"))
      : Promise.resolve();
  },
};
