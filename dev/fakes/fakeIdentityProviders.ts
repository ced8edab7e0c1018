import type { FakeGateGuard } from "dev/fakes/fakeGateGuard";
import type { CreateState, ObservableState } from "dev/fakes/observableState";
import type { SystemUi } from "dev/fakes/SystemUi";
import type { IdentityProviders } from "src/services/identityProviders/IdentityProviders";

export const TEST_LOGINS = ["first@example.com", "second@example.com"] as const;
export const FAKE_AUTHORIZATION_CODE = "fake-authorization-code";

export interface FakeIdentityProviders extends IdentityProviders {
  /** The address of the phone's Apple and Google accounts. */
  state: ObservableState<{ email: string }>;
}

interface Options {
  createIdToken: (email: string) => string;
  createState: CreateState;
  systemUi: SystemUi;
}

export function createFakeIdentityProviders(
  { createIdToken, createState, systemUi }: Options,
  gateGuard: FakeGateGuard,
): FakeIdentityProviders {
  const state = createState<{ email: string }>("identityProviders", { email: TEST_LOGINS[0] });

  async function requestIdToken(providerName: string): Promise<string | null> {
    const { email } = state.get();
    const isConfirmed = await systemUi.showPrompt({
      title: `Sign in with ${providerName}`,
      message: `Use the test login ${email}?`,
      confirmTitle: "Use test login",
      cancelTitle: "Cancel",
    });
    return isConfirmed ? createIdToken(email) : null;
  }

  return {
    state,
    isAppleAvailable: () => gateGuard.state.get().platform === "ios",
    async requestAppleAuthorization() {
      const idToken = await requestIdToken("Apple");
      return idToken === null
        ? null
        : {
            credential: { provider: "apple", idToken, rawNonce: "fake-nonce" },
            authorizationCode: FAKE_AUTHORIZATION_CODE,
          };
    },
    async requestGoogleCredential() {
      const idToken = await requestIdToken("Google");
      return idToken === null ? null : { provider: "google", idToken };
    },
  };
}
