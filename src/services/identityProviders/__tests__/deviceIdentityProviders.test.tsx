import { createHash } from "node:crypto";
import { GoogleSignin } from "@react-native-google-signin/google-signin";
import { signInAsync } from "expo-apple-authentication";

import { deviceIdentityProviders } from "src/services/identityProviders/deviceIdentityProviders";

jest.mock("@react-native-google-signin/google-signin", () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));
jest.mock("expo-apple-authentication", () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock("expo-crypto", () => {
  const crypto = require("node:crypto");
  return {
    CryptoDigestAlgorithm: { SHA256: "sha256" },
    digestStringAsync: async (algorithm, text) =>
      crypto.createHash(algorithm).update(text).digest("hex"),
    randomUUID: () => crypto.randomUUID(),
  };
});

const { requestAppleAuthorization, requestGoogleCredential } = deviceIdentityProviders;

beforeEach(() => {
  jest.clearAllMocks();
  process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID = "web-client";
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = "ios-client";
});

describe("requestAppleAuthorization", () => {
  it("sends Apple the SHA-256 of the nonce that it returns", async () => {
    signInAsync.mockResolvedValue({ identityToken: "token", authorizationCode: "code" });

    const { credential } = await requestAppleAuthorization();

    const expectedNonce = createHash("sha256").update(credential.rawNonce).digest("hex");
    expect(signInAsync).toHaveBeenCalledWith(expect.objectContaining({ nonce: expectedNonce }));
  });

  it("resolves with null if the sheet is cancelled", async () => {
    signInAsync.mockRejectedValue(
      Object.assign(new Error("Cancelled"), { code: "ERR_REQUEST_CANCELED" }),
    );

    expect(await requestAppleAuthorization()).toBeNull();
  });

  it("rejects for any other failure", async () => {
    signInAsync.mockRejectedValue(
      Object.assign(new Error("Failed"), { code: "ERR_REQUEST_FAILED" }),
    );

    await expect(requestAppleAuthorization()).rejects.toThrow("Failed");
  });
});

describe("requestGoogleCredential", () => {
  it("returns the ID token", async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: "success", data: { idToken: "token" } });

    expect(await requestGoogleCredential()).toEqual({ provider: "google", idToken: "token" });
  });

  it("ends Google's own session", async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: "success", data: { idToken: "token" } });

    await requestGoogleCredential();

    expect(GoogleSignin.signOut).toHaveBeenCalledTimes(1);
  });

  it("resolves with null if the sheet is cancelled", async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: "cancelled", data: null });

    expect(await requestGoogleCredential()).toBeNull();
  });

  it("names an empty client id", async () => {
    process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = "";

    await expect(requestGoogleCredential()).rejects.toThrow("EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID");
  });
});
