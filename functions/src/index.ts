import { initializeApp } from "firebase-admin/app";
import { defineBoolean, defineInt, defineSecret, defineString } from "firebase-functions/params";

import { createAppleTokenRevoker } from "functions/src/account/createAppleTokenRevoker";
import { createLazyGetter } from "functions/src/createLazyGetter";
import { createDeleteAccount } from "functions/src/deleteAccount";
import { createGetEntitlement } from "functions/src/getEntitlement";
import { createGetThought } from "functions/src/getThought";
import { createListPrayerSessions } from "functions/src/listPrayerSessions";
import { createListThoughts } from "functions/src/listThoughts";
import { createAppleVerifier } from "functions/src/purchases/createAppleVerifier";
import { createGoogleVerifier } from "functions/src/purchases/createGoogleVerifier";
import type { GetPurchaseVerifier } from "functions/src/purchases/PurchaseVerifier";
import { createApnsSender } from "functions/src/push/createApnsSender";
import { createFcmSender } from "functions/src/push/createFcmSender";
import type { PushSender } from "functions/src/push/PushSender";
import { createRecheckEntitlements } from "functions/src/recheckEntitlements";
import { createSendThoughtReminders } from "functions/src/sendThoughtReminders";
import { createVerifyPurchase } from "functions/src/verifyPurchase";

export { getAccountStatus } from "functions/src/getAccountStatus";
export { purgeDeletedData } from "functions/src/purgeDeletedData";
export { registerInstallation } from "functions/src/registerInstallation";
export { syncPull } from "functions/src/syncPull";
export { syncPush } from "functions/src/syncPush";
export { unregisterInstallation } from "functions/src/unregisterInstallation";

initializeApp();

const appleTeamId = defineString("APPLE_TEAM_ID");
const appleBundleId = defineString("APPLE_BUNDLE_ID");
const appleSignInKeyId = defineString("APPLE_SIGN_IN_KEY_ID");
const appleSignInPrivateKey = defineSecret("APPLE_SIGN_IN_PRIVATE_KEY");
const appleAppId = defineInt("APPLE_APP_ID");
const appleRootCertificates = defineString("APPLE_ROOT_CERTIFICATES");
const appStoreIssuerId = defineString("APP_STORE_ISSUER_ID");
const appStoreKeyId = defineString("APP_STORE_KEY_ID");
const appStorePrivateKey = defineSecret("APP_STORE_PRIVATE_KEY");
const androidPackageName = defineString("ANDROID_PACKAGE_NAME");
const apnsKeyId = defineString("APNS_KEY_ID");
const apnsPrivateKey = defineSecret("APNS_PRIVATE_KEY");
const apnsSandbox = defineBoolean("APNS_SANDBOX", { default: false });

const appleTokenRevoker = createAppleTokenRevoker(() => ({
  teamId: appleTeamId.value(),
  clientId: appleBundleId.value(),
  keyId: appleSignInKeyId.value(),
  privateKey: appleSignInPrivateKey.value(),
}));

// These clients are created on first use, because secrets are unavailable while the module loads.
const verifierGetters = {
  apple: createLazyGetter(() =>
    createAppleVerifier({
      bundleId: appleBundleId.value(),
      appAppleId: appleAppId.value(),
      issuerId: appStoreIssuerId.value(),
      keyId: appStoreKeyId.value(),
      privateKey: appStorePrivateKey.value(),
      rootCertificates: appleRootCertificates
        .value()
        .split(",")
        .map((certificate) => Buffer.from(certificate, "base64")),
    }),
  ),
  google: createLazyGetter(() => createGoogleVerifier(androidPackageName.value())),
};
const senderGetters = {
  ios: createLazyGetter(() =>
    createApnsSender({
      bundleId: appleBundleId.value(),
      teamId: appleTeamId.value(),
      keyId: apnsKeyId.value(),
      privateKey: apnsPrivateKey.value(),
      environment: apnsSandbox.value() ? "sandbox" : "production",
    }),
  ),
  android: createLazyGetter(createFcmSender),
};
const getVerifier: GetPurchaseVerifier = (store) => verifierGetters[store]();
const pushSender: PushSender = {
  send: (message) => senderGetters[message.platform]().send(message),
};
const storeOptions = { secrets: [appStorePrivateKey] };

export const deleteAccount = createDeleteAccount(appleTokenRevoker, {
  secrets: [appleSignInPrivateKey],
});
export const getEntitlement = createGetEntitlement(getVerifier, storeOptions);
export const getThought = createGetThought(getVerifier, storeOptions);
export const listPrayerSessions = createListPrayerSessions(getVerifier, storeOptions);
export const listThoughts = createListThoughts(getVerifier, storeOptions);
export const verifyPurchase = createVerifyPurchase(getVerifier, storeOptions);
export const recheckEntitlements = createRecheckEntitlements(getVerifier, storeOptions);
export const sendThoughtReminders = createSendThoughtReminders(getVerifier, pushSender, {
  secrets: [appStorePrivateKey, apnsPrivateKey],
});
