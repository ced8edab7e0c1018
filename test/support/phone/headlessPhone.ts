import { randomUUID } from "node:crypto";

import { createEmulatorIdToken } from "dev/authEmulator";
import { createFakePhone } from "dev/fakes/createFakePhone";
import { createFakeFiles } from "dev/fakes/fakeFiles";
import { createObservableState } from "dev/fakes/observableState";
import { createMemoryStorage } from "test/support/phone/memoryStorage";

/**
 * Returns a fake phone that needs neither React Native nor Jest. `options` must have `authClient` and
 * `backendClient`, and may replace any other option of `createFakePhone`.
 */
export function createHeadlessPhone(options) {
  const loggedErrors = [];
  const phone = createFakePhone({
    components: {},
    createIdToken: createEmulatorIdToken,
    createState: (_name, initialState) => createObservableState(initialState),
    createUuid: randomUUID,
    files: createFakeFiles(),
    logger: { logError: (error) => loggedErrors.push(error) },
    storage: createMemoryStorage(),
    systemUi: { showPrompt: async () => true, pickApps: async () => null },
    timeZone: "America/New_York",
    ...options,
  });
  return { ...phone, loggedErrors };
}
