import { EXPIRED_AUTHORIZATION_CODE } from "dev/functions/fakeAppleTokenRevoker";
import { createFirebaseBackendClient } from "src/services/backend/firebaseBackendClient";
import {
  createAnonymousClient,
  createSignedInClient,
  createSignedOutClient,
} from "test/emulator/support/clients";

function callDeleteAccount({ functions }, appleAuthorizationCode = null, timeoutMs = undefined) {
  const backendClient = createFirebaseBackendClient(functions, timeoutMs);
  return backendClient.call("deleteAccount", { appleAuthorizationCode });
}

afterEach(() => jest.restoreAllMocks());

describe("createFirebaseBackendClient", () => {
  it("resolves with the response", async () => {
    expect(await callDeleteAccount(await createSignedInClient())).toBeNull();
  });

  it.each([
    ["unauthenticated", createSignedOutClient, null],
    ["permission-denied", createAnonymousClient, null],
    ["invalid-request", createSignedInClient, ""],
    ["server-error", createSignedInClient, EXPIRED_AUTHORIZATION_CODE],
  ])("maps a server error to %s", async (expectedCode, createClient, authorizationCode) => {
    const response = callDeleteAccount(await createClient(), authorizationCode);

    await expect(response).rejects.toHaveProperty("code", expectedCode);
  });

  it("reports a network failure as unreachable", async () => {
    jest.spyOn(globalThis, "fetch").mockRejectedValue(new TypeError("fetch failed"));

    await expect(callDeleteAccount(createSignedOutClient())).rejects.toHaveProperty(
      "code",
      "unreachable",
    );
  });

  it("reports a request without a response as a timeout", async () => {
    jest.spyOn(globalThis, "fetch").mockReturnValue(new Promise(jest.fn()));

    await expect(callDeleteAccount(createSignedOutClient(), null, 1)).rejects.toHaveProperty(
      "code",
      "timeout",
    );
  });

  it("rejects a response that violates the schema", async () => {
    jest.spyOn(globalThis, "fetch").mockResolvedValue(Response.json({ result: "unexpected" }));

    await expect(callDeleteAccount(createSignedOutClient())).rejects.toHaveProperty(
      "code",
      "invalid-response",
    );
  });
});
