import { GoogleSignin } from "@react-native-google-signin/google-signin";
import { AppleAuthenticationScope, signInAsync } from "expo-apple-authentication";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import { Platform } from "react-native";
import * as v from "valibot";

import { AuthError, type SignInCredential } from "src/services/auth/AuthClient";
import type {
  AppleAuthorization,
  IdentityProviders,
} from "src/services/identityProviders/IdentityProviders";

const appleCancellationSchema = v.object({ code: v.literal("ERR_REQUEST_CANCELED") });

const googleClientIdsSchema = v.object({
  webClientId: v.pipe(v.string(), v.nonEmpty("EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID is empty")),
  iosClientId: v.pipe(v.string(), v.nonEmpty("EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID is empty")),
});

function requireIdToken(idToken: string | null): string {
  if (idToken === null) {
    throw new AuthError("invalid-credential");
  }
  return idToken;
}

async function requestAppleAuthorization(): Promise<AppleAuthorization | null> {
  // Apple signs the hash into the token, and Firebase compares it with the hash of rawNonce.
  const rawNonce = randomUUID();
  const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      nonce,
      requestedScopes: [AppleAuthenticationScope.EMAIL],
    });
    return {
      credential: { provider: "apple", idToken: requireIdToken(identityToken), rawNonce },
      authorizationCode,
    };
  } catch (error) {
    if (v.is(appleCancellationSchema, error)) {
      return null;
    }
    throw error;
  }
}

async function requestGoogleCredential(): Promise<SignInCredential | null> {
  const clientIds: Record<string, unknown> = {
    webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  };
  GoogleSignin.configure(v.parse(googleClientIdsSchema, clientIds));
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  const response = await GoogleSignin.signIn();
  if (response.type === "cancelled") {
    return null;
  }
  // Firebase keeps the session. If Google kept one too, Android would skip the account chooser.
  await GoogleSignin.signOut();
  return { provider: "google", idToken: requireIdToken(response.data.idToken) };
}

export const deviceIdentityProviders: IdentityProviders = {
  isAppleAvailable: () => Platform.OS === "ios",
  requestAppleAuthorization,
  requestGoogleCredential,
};
