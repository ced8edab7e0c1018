import { initializeApp } from "firebase/app";
import { browserLocalPersistence, initializeAuth } from "firebase/auth";
import { type Functions, getFunctions } from "firebase/functions";

import { createEmulatorIdToken } from "dev/authEmulator";
import { browserFiles } from "dev/browser/browserFiles";
import { createBrowserStorage } from "dev/browser/browserStorage";
import { type BrowserSystemUi, createBrowserSystemUi } from "dev/browser/browserSystemUi";
import { createPersistedStateFactory } from "dev/browser/persistedState";
import { connectToEmulators } from "dev/connectToEmulators";
import { emulatorFirebaseOptions } from "dev/emulatorConfig";
import { createFakePhone, type FakePhone } from "dev/fakes/createFakePhone";
import { fakeComponents } from "dev/fakes/fakeComponents";
import type { ObservableState } from "dev/fakes/observableState";
import type { PhoneSize } from "dev/simulator/phoneMetrics";
import { createFirebaseAuthClient } from "src/services/auth/firebaseAuthClient";
import { createFirebaseBackendClient } from "src/services/backend/firebaseBackendClient";
import { consoleLogger } from "src/services/logger/consoleLogger";

interface DisplayState {
  size: PhoneSize;
  textScale: number;
}

export interface BrowserPhone extends FakePhone {
  /** Each phone id has its own storage, operating system state and sign-in. */
  phoneId: string;
  display: ObservableState<DisplayState>;
  /** For the panel's calls to the emulator's own callables. Airplane mode does not apply. */
  functions: Functions;
  systemUi: BrowserSystemUi;
  /** Erases this phone and reloads the page. */
  resetPhone(): Promise<void>;
}

export function createBrowserPhone(phoneId: string): BrowserPhone {
  const name = `doorpost-phone-${phoneId}`;
  const systemUi = createBrowserSystemUi();
  const storage = createBrowserStorage(name);
  const createState = createPersistedStateFactory(name);
  const firebaseApp = initializeApp(emulatorFirebaseOptions, name);
  const auth = initializeAuth(firebaseApp, { persistence: browserLocalPersistence });
  const functions = getFunctions(firebaseApp);
  connectToEmulators(auth, functions);

  const phone = createFakePhone({
    authClient: createFirebaseAuthClient(auth, { url: location.origin }),
    backendClient: createFirebaseBackendClient(functions),
    components: fakeComponents,
    createIdToken: createEmulatorIdToken,
    createState,
    createUuid: () => crypto.randomUUID(),
    files: browserFiles,
    logger: consoleLogger,
    storage,
    systemUi,
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  });

  return {
    ...phone,
    phoneId,
    display: createState<DisplayState>("display", { size: "standard", textScale: 1 }),
    functions,
    systemUi,
    async resetPhone() {
      await auth.signOut();
      await storage.multiRemove([...(await storage.getAllKeys())]);
      for (const key of Object.keys(localStorage).filter((item) => item.startsWith(`${name}:`))) {
        localStorage.removeItem(key);
      }
      location.reload();
    },
  };
}
