import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

/**
 * By default FCM registers every installation with Google at launch. Without auto-init it does so
 * only when `PushChannel.register` requests a token.
 */
const withOnDemandPushToken: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults),
      "firebase_messaging_auto_init_enabled",
      "false",
    );
    return modConfig;
  });

export default withOnDemandPushToken;
