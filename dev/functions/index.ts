import { initializeApp } from "firebase-admin/app";

import { fakeAppleTokenRevoker } from "dev/functions/fakeAppleTokenRevoker";
import { getFakeVerifier } from "dev/functions/fakePurchaseVerifier";
import { createDeleteAccount } from "functions/src/deleteAccount";
import { createGetEntitlement } from "functions/src/getEntitlement";
import { createGetThought } from "functions/src/getThought";
import { createListPrayerSessions } from "functions/src/listPrayerSessions";
import { createListThoughts } from "functions/src/listThoughts";
import { createVerifyPurchase } from "functions/src/verifyPurchase";

export { runThoughtReminders, setFakeSubscription } from "dev/functions/devCallables";
export { getAccountStatus } from "functions/src/getAccountStatus";
export { registerInstallation } from "functions/src/registerInstallation";
export { syncPull } from "functions/src/syncPull";
export { syncPush } from "functions/src/syncPush";
export { unregisterInstallation } from "functions/src/unregisterInstallation";

initializeApp();

export const deleteAccount = createDeleteAccount(fakeAppleTokenRevoker);
export const getEntitlement = createGetEntitlement(getFakeVerifier);
export const getThought = createGetThought(getFakeVerifier);
export const listPrayerSessions = createListPrayerSessions(getFakeVerifier);
export const listThoughts = createListThoughts(getFakeVerifier);
export const verifyPurchase = createVerifyPurchase(getFakeVerifier);
