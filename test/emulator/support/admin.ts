import { deleteApp, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";

import { EMULATOR_PROJECT_ID } from "dev/emulatorConfig";

if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
  throw new Error("The emulator variables are unset: run this test with `npm run emulators:exec`");
}

// The default app, so that server code imported by a test also uses the emulators.
const app = initializeApp({ projectId: EMULATOR_PROJECT_ID });

export const firestore = getFirestore(app);
export const adminAuth = getAuth(app);

afterAll(async () => {
  await firestore.terminate();
  await deleteApp(app);
});
