import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

import type { OwnerPrivacy } from "src/services/ownerPrivacy/OwnerPrivacy";

const MAX_BLUR_INTENSITY = 1;

export const deviceOwnerPrivacy: OwnerPrivacy = {
  async authenticateOwner(reason) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) {
      return "unavailable";
    }
    const { success } = await authenticateAsync({ promptMessage: reason });
    return success ? "succeeded" : "failed";
  },
  // Android hides the preview in Recents through FLAG_SECURE, which also blocks screenshots.
  hideInAppSwitcher: () =>
    Platform.OS === "ios"
      ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : ScreenCapture.preventScreenCaptureAsync(),
  showInAppSwitcher: () =>
    Platform.OS === "ios"
      ? ScreenCapture.disableAppSwitcherProtectionAsync()
      : ScreenCapture.allowScreenCaptureAsync(),
};
