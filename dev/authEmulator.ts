import * as v from "valibot";

import { AUTH_EMULATOR_URL, EMULATOR_PROJECT_ID } from "dev/emulatorConfig";

const oobCodesResponseSchema = v.object({
  oobCodes: v.array(v.object({ email: v.string(), oobLink: v.string() })),
});

/** The Auth emulator accepts unsigned JSON claims as an Apple or Google ID token. */
export function createEmulatorIdToken(email: string): string {
  return JSON.stringify({ sub: email, email, email_verified: true });
}

/** Returns the newest unused sign-in link of each address. The emulator sends no email. */
export async function fetchSignInLinks(): Promise<Map<string, string>> {
  const response = await fetch(
    `${AUTH_EMULATOR_URL}/emulator/v1/projects/${EMULATOR_PROJECT_ID}/oobCodes`,
  );
  const { oobCodes } = v.parse(oobCodesResponseSchema, await response.json());
  return new Map(oobCodes.map(({ email, oobLink }) => [email, oobLink]));
}
