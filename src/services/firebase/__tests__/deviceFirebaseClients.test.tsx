import AsyncStorage from "@react-native-async-storage/async-storage";

import { createDeviceFirebaseClients } from "src/services/firebase/deviceFirebaseClients";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-constants", () => ({
  expoConfig: { ios: { bundleIdentifier: "app.doorpost" }, android: { package: "app.doorpost" } },
}));

function setFirebaseVariables(value) {
  for (const suffix of ["API_KEY", "PROJECT_ID", "APP_ID", "AUTH_DOMAIN"]) {
    process.env[`EXPO_PUBLIC_FIREBASE_${suffix}`] = value;
  }
}

describe("createDeviceFirebaseClients", () => {
  it("is signed out without Firebase settings", async () => {
    setFirebaseVariables("");

    const { authClient } = createDeviceFirebaseClients();

    expect(await authClient.getCurrentUser()).toBeNull();
  });

  it("has an unreachable backend without Firebase settings", async () => {
    setFirebaseVariables("");
    const { backendClient } = createDeviceFirebaseClients();

    await expect(
      backendClient.call("syncPull", { expectedUid: "uid", lastPulledAt: null }),
    ).rejects.toHaveProperty("code", "unreachable");
  });

  it("looks for the persisted session in AsyncStorage", async () => {
    setFirebaseVariables("demo-doorpost");

    await createDeviceFirebaseClients().authClient.getCurrentUser();

    expect(AsyncStorage.getItem).toHaveBeenCalledWith(expect.stringContaining("authUser"));
  });
});
