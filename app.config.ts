import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Doorpost",
  slug: "doorpost",
  version: "1.0.0",
  scheme: "doorpost",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: "app.doorpost" },
  android: { package: "app.doorpost" },
};

export default config;
