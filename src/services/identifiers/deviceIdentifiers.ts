import { getRandomValues } from "expo-crypto";
import * as SecureStore from "expo-secure-store";
import { v4 } from "uuid";

import type { Identifiers } from "src/services/identifiers/Identifiers";

const INSTALLATION_ID_KEY = "installationId";
const UUID_BYTE_COUNT = 16;

// Readable by the background sync while the phone is locked, and never restored to another phone.
const SECURE_STORE_OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

function createUuid(): string {
  // Hermes has no global `crypto` from which uuid could read random values.
  return v4({ random: getRandomValues(new Uint8Array(UUID_BYTE_COUNT)) });
}

export const deviceIdentifiers: Identifiers = {
  createUuid,
  async getInstallationId() {
    const storedId = await SecureStore.getItemAsync(INSTALLATION_ID_KEY, SECURE_STORE_OPTIONS);
    if (storedId !== null) {
      return storedId;
    }
    const installationId = createUuid();
    await SecureStore.setItemAsync(INSTALLATION_ID_KEY, installationId, SECURE_STORE_OPTIONS);
    return installationId;
  },
};
