import { importPKCS8, SignJWT } from "jose";
import * as v from "valibot";

import type { AppleTokenRevoker } from "functions/src/account/AppleTokenRevoker";

const APPLE_ID_ORIGIN = "https://appleid.apple.com";
const REQUEST_TIMEOUT_MS = 10_000;

const tokenResponseSchema = v.object({ refresh_token: v.string() });

interface AppleSignInConfig {
  teamId: string;
  /** The bundle id of the iOS app. */
  clientId: string;
  keyId: string;
  /** The contents of the key's .p8 file. */
  privateKey: string;
}

async function createClientSecret(config: AppleSignInConfig): Promise<string> {
  return new SignJWT({})
    .setProtectedHeader({ alg: "ES256", kid: config.keyId })
    .setIssuer(config.teamId)
    .setSubject(config.clientId)
    .setAudience(APPLE_ID_ORIGIN)
    .setIssuedAt()
    .setExpirationTime("5m")
    .sign(await importPKCS8(config.privateKey, "ES256"));
}

async function postForm(path: string, fields: Record<string, string>): Promise<Response> {
  const response = await fetch(`${APPLE_ID_ORIGIN}${path}`, {
    method: "POST",
    body: new URLSearchParams(fields),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new Error(`POST ${path} returned status ${response.status}: ${await response.text()}`);
  }
  return response;
}

/** `getConfig` is called per request, because secrets are unavailable while the module loads. */
export function createAppleTokenRevoker(getConfig: () => AppleSignInConfig): AppleTokenRevoker {
  return {
    async revokeToken(authorizationCode) {
      const config = getConfig();
      const clientFields = {
        client_id: config.clientId,
        client_secret: await createClientSecret(config),
      };
      const tokenResponse = await postForm("/auth/token", {
        ...clientFields,
        grant_type: "authorization_code",
        code: authorizationCode,
      });
      await postForm("/auth/revoke", {
        ...clientFields,
        token: v.parse(tokenResponseSchema, await tokenResponse.json()).refresh_token,
        token_type_hint: "refresh_token",
      });
    },
  };
}
