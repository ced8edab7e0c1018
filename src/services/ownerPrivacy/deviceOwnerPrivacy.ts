import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

import type { OwnerPrivacy } from "src/services/ownerPrivacy/OwnerPrivacy";

const MAX_BLUR_INTENSITY = 1;

function showInAppSwitcher(): Promise<void> {
  return Platform.OS === "ios"
    ? ScreenCapture.disableAppSwitcherProtectionAsync()
    : ScreenCapture.allowScreenCaptureAsync();
}

export const deviceOwnerPrivacy: OwnerPrivacy = {
  async authenticateOwner(reason) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) {
      return "unavailable";
    }
    const { success } = await authenticateAsync({ promptMessage: reason });
    return success ? "succeeded" : "failed";
  },
  async hideInAppSwitcher() {
    // Without the reset, a repeated call adds a second observer on iOS and is ignored on Android,
    // where a recreated activity has lost the flag.
    await showInAppSwitcher();
    // Android hides the preview in Recents through FLAG_SECURE, which also blocks screenshots.
    await (Platform.OS === "ios"
      ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : ScreenCapture.preventScreenCaptureAsync());
  },
  showInAppSwitcher,
};
