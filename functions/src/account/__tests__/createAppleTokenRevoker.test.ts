import { generateKeyPairSync } from "node:crypto";

import { jwtVerify } from "jose";

import { createAppleTokenRevoker } from "functions/src/account/createAppleTokenRevoker";

const { privateKey, publicKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });

const revoker = createAppleTokenRevoker(() => ({
  teamId: "TEAM",
  clientId: "app.doorpost",
  keyId: "KEY",
  privateKey: privateKey.export({ type: "pkcs8", format: "pem" }),
}));

function mockResponses(tokenResponse = Response.json({ refresh_token: "refresh" })) {
  return jest
    .spyOn(globalThis, "fetch")
    .mockResolvedValueOnce(tokenResponse)
    .mockResolvedValue(new Response());
}

afterEach(() => jest.restoreAllMocks());

describe("createAppleTokenRevoker", () => {
  it("exchanges the code and revokes the resulting refresh token", async () => {
    const fetchMock = mockResponses();

    await revoker.revokeToken("code");

    const requests = fetchMock.mock.calls.map(([url, { body }]) => [url, Object.fromEntries(body)]);
    expect(requests).toMatchObject([
      [
        "https://appleid.apple.com/auth/token",
        { client_id: "app.doorpost", grant_type: "authorization_code", code: "code" },
      ],
      [
        "https://appleid.apple.com/auth/revoke",
        { client_id: "app.doorpost", token: "refresh", token_type_hint: "refresh_token" },
      ],
    ]);
  });

  it("signs the client secret with the configured key", async () => {
    const fetchMock = mockResponses();

    await revoker.revokeToken("code");

    const clientSecret = fetchMock.mock.calls[0][1].body.get("client_secret");
    expect(await jwtVerify(clientSecret, publicKey)).toMatchObject({
      protectedHeader: { alg: "ES256", kid: "KEY" },
      payload: { iss: "TEAM", sub: "app.doorpost", aud: "https://appleid.apple.com" },
    });
  });

  it("rejects if Apple returns invalid_grant", async () => {
    mockResponses(Response.json({ error: "invalid_grant" }, { status: 400 }));

    await expect(revoker.revokeToken("code")).rejects.toThrow("invalid_grant");
  });
});
