import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { initializeApp } from "firebase/app";
import { getReactNativePersistence, initializeAuth } from "firebase/auth";
import { getFunctions } from "firebase/functions";
import * as v from "valibot";

import type { AuthClient } from "src/services/auth/AuthClient";
import { createFirebaseAuthClient } from "src/services/auth/firebaseAuthClient";
import type { BackendClient } from "src/services/backend/BackendClient";
import { createFirebaseBackendClient } from "src/services/backend/firebaseBackendClient";
import {
  unconfiguredAuthClient,
  unconfiguredBackendClient,
} from "src/services/firebase/unconfiguredClients";

const settingSchema = v.pipe(v.string(), v.nonEmpty());

const firebaseOptionsSchema = v.object({
  apiKey: settingSchema,
  projectId: settingSchema,
  appId: settingSchema,
  authDomain: settingSchema,
});

const appIdentifiersSchema = v.object({
  ios: v.object({ bundleIdentifier: settingSchema }),
  android: v.object({ package: settingSchema }),
});

interface FirebaseClients {
  authClient: AuthClient;
  backendClient: BackendClient;
}

export function createDeviceFirebaseClients(): FirebaseClients {
  // Expo inlines only variables that are read with dot notation.
  const options: Record<string, unknown> = {
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    authDomain: process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
  };
  if (!v.is(firebaseOptionsSchema, options)) {
    return { authClient: unconfiguredAuthClient, backendClient: unconfiguredBackendClient };
  }

  const app = initializeApp(options);
  const auth = initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) });
  const { ios, android } = v.parse(appIdentifiersSchema, Constants.expoConfig);
  return {
    authClient: createFirebaseAuthClient(auth, {
      url: `https://${options.authDomain}`,
      iOS: { bundleId: ios.bundleIdentifier },
      android: { packageName: android.package },
    }),
    backendClient: createFirebaseBackendClient(getFunctions(app)),
  };
}
