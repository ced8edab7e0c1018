import { initializeApp } from "firebase-admin/app";

import { fakeAppleTokenRevoker } from "dev/functions/fakeAppleTokenRevoker";
import { createDeleteAccount } from "functions/src/deleteAccount";

initializeApp();

export const deleteAccount = createDeleteAccount(fakeAppleTokenRevoker);
