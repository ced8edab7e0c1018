import type { FirebaseOptions } from "firebase/app";

import firebaseConfig from "../firebase.dev.json";

/** Equals `--project` of the `firebase:dev` script in package.json. */
export const EMULATOR_PROJECT_ID = "demo-doorpost";

export const EMULATORS = firebaseConfig.emulators;
export const AUTH_EMULATOR_URL = `http://${EMULATORS.auth.host}:${EMULATORS.auth.port}`;

export const emulatorFirebaseOptions: FirebaseOptions = {
  apiKey: "demo-api-key",
  projectId: EMULATOR_PROJECT_ID,
};
