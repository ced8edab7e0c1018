import type { FakeNetworkStatus } from "dev/fakes/fakeNetworkStatus";
import { type AuthClient, AuthError } from "src/services/auth/AuthClient";
import { type BackendClient, BackendError } from "src/services/backend/BackendClient";

interface Clients {
  authClient: AuthClient;
  backendClient: BackendClient;
}

/** Returns clients whose network operations reject while `networkStatus` is offline. */
export function applyAirplaneMode(
  { authClient, backendClient }: Clients,
  networkStatus: FakeNetworkStatus,
): Clients {
  const isOnline = (): boolean => networkStatus.state.get().isOnline;

  function sendAuthRequest<Result>(request: () => Promise<Result>): Promise<Result> {
    return isOnline() ? request() : Promise.reject(new AuthError("unreachable"));
  }

  return {
    authClient: {
      ...authClient,
      sendEmailLink: (email) => sendAuthRequest(() => authClient.sendEmailLink(email)),
      signIn: (credential) => sendAuthRequest(() => authClient.signIn(credential)),
      signInAnonymously: () => sendAuthRequest(() => authClient.signInAnonymously()),
      reauthenticate: (credential) => sendAuthRequest(() => authClient.reauthenticate(credential)),
    },
    backendClient: {
      call: (name, request) =>
        isOnline()
          ? backendClient.call(name, request)
          : Promise.reject(new BackendError("unreachable")),
    },
  };
}
