import { createEmulatorIdToken } from "dev/authEmulator";
import { createFirebaseAuthClient } from "src/services/auth/firebaseAuthClient";
import { createFirebaseBackendClient } from "src/services/backend/firebaseBackendClient";
import { createInterceptingClient } from "test/sync/createInterceptingClient";
import { createSyncDevice } from "test/sync/createSyncDevice";

/** A signed-out device with the app's Firebase adapters over `auth` and `functions`. */
export async function createEmulatorDevice({ auth, functions }) {
  const authClient = createFirebaseAuthClient(auth, { url: "http://localhost" });
  const backend = createInterceptingClient(createFirebaseBackendClient(functions));
  const device = await createSyncDevice({ authClient, backendClient: backend });
  return Object.assign(device, {
    backend,
    signIn: (email) =>
      authClient.signIn({ provider: "google", idToken: createEmulatorIdToken(email) }),
  });
}
