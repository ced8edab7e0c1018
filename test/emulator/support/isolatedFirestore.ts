// Import this instead of admin.ts in a test of code that reads whole collections. It makes a
// project of its own the default app, so concurrent test files neither see nor change its documents.
import { randomUUID } from "node:crypto";

import { deleteApp, initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";

const emulatorHost = process.env.FIRESTORE_EMULATOR_HOST;
if (!emulatorHost) {
  throw new Error("FIRESTORE_EMULATOR_HOST is unset: run this test with `npm run emulators:exec`");
}

const projectId = `demo-${randomUUID()}`;
const app = initializeApp({ projectId });

export const firestore = getFirestore(app);

afterEach(async () => {
  const path = `/emulator/v1/projects/${projectId}/databases/(default)/documents`;
  await fetch(`http://${emulatorHost}${path}`, { method: "DELETE" });
});

afterAll(async () => {
  await firestore.terminate();
  await deleteApp(app);
});
