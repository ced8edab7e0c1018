import { randomUUID } from "node:crypto";

import { deleteApp, getApps, initializeApp } from "firebase/app";
import {
  GoogleAuthProvider,
  initializeAuth,
  signInAnonymously,
  signInWithCredential,
} from "firebase/auth";
import { getFunctions, httpsCallable } from "firebase/functions";

import { createEmulatorIdToken } from "dev/authEmulator";
import { connectToEmulators } from "dev/connectToEmulators";
import { emulatorFirebaseOptions } from "dev/emulatorConfig";
import { createUniqueEmail } from "test/support/builders/createUniqueEmail";

afterAll(() => Promise.all(getApps().map((app) => deleteApp(app))));

/** Creates a Firebase app of its own. `call` validates nothing, so it can send invalid requests. */
export function createSignedOutClient() {
  const app = initializeApp(emulatorFirebaseOptions, randomUUID());
  const auth = initializeAuth(app);
  const functions = getFunctions(app);
  connectToEmulators(auth, functions);

  async function call(name, request) {
    const { data } = await httpsCallable(functions, name)(request);
    return data;
  }
  return { auth, functions, call };
}

/** Signs in to a new account, or to the existing account of `email`. */
export async function createSignedInClient(email = createUniqueEmail()) {
  const client = createSignedOutClient();
  const credential = GoogleAuthProvider.credential(createEmulatorIdToken(email));
  const { user } = await signInWithCredential(client.auth, credential);
  return { ...client, uid: user.uid, email };
}

export async function createAnonymousClient() {
  const client = createSignedOutClient();
  const { user } = await signInAnonymously(client.auth);
  return { ...client, uid: user.uid };
}
