import type { FirebaseOptions } from "firebase/app";
import { type Auth, connectAuthEmulator } from "firebase/auth";
import { connectFunctionsEmulator, type Functions } from "firebase/functions";

// These values repeat firebase.dev.json and the emulator scripts in package.json.
export const EMULATOR_PROJECT_ID = "demo-doorpost";
export const EMULATOR_HOST = "127.0.0.1";
export const AUTH_EMULATOR_URL = `http://${EMULATOR_HOST}:9099`;
const FUNCTIONS_EMULATOR_PORT = 5001;

export const emulatorFirebaseOptions: FirebaseOptions = {
  apiKey: "demo-api-key",
  projectId: EMULATOR_PROJECT_ID,
};

/** Must be called synchronously after `auth` is initialized. */
export function connectToEmulators(auth: Auth, functions: Functions): void {
  connectAuthEmulator(auth, AUTH_EMULATOR_URL, { disableWarnings: true });
  connectFunctionsEmulator(functions, EMULATOR_HOST, FUNCTIONS_EMULATOR_PORT);
}
