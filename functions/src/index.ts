import { initializeApp } from "firebase-admin/app";
import { defineSecret, defineString } from "firebase-functions/params";

import { createAppleTokenRevoker } from "functions/src/account/createAppleTokenRevoker";
import { createDeleteAccount } from "functions/src/deleteAccount";

initializeApp();

const appleTeamId = defineString("APPLE_TEAM_ID");
const appleBundleId = defineString("APPLE_BUNDLE_ID");
const appleSignInKeyId = defineString("APPLE_SIGN_IN_KEY_ID");
const appleSignInPrivateKey = defineSecret("APPLE_SIGN_IN_PRIVATE_KEY");

const appleTokenRevoker = createAppleTokenRevoker(() => ({
  teamId: appleTeamId.value(),
  clientId: appleBundleId.value(),
  keyId: appleSignInKeyId.value(),
  privateKey: appleSignInPrivateKey.value(),
}));

export const deleteAccount = createDeleteAccount(appleTokenRevoker, {
  secrets: [appleSignInPrivateKey],
});
