import { type Auth, connectAuthEmulator } from "firebase/auth";
import { connectFunctionsEmulator, type Functions } from "firebase/functions";

import { AUTH_EMULATOR_URL, EMULATORS } from "dev/emulatorConfig";

/** Must be called synchronously after `auth` is initialized. */
export function connectToEmulators(auth: Auth, functions: Functions): void {
  connectAuthEmulator(auth, AUTH_EMULATOR_URL, { disableWarnings: true });
  connectFunctionsEmulator(functions, EMULATORS.functions.host, EMULATORS.functions.port);
}
