import * as ExpoHaptics from "expo-haptics";

import type { Haptics } from "src/services/haptics/Haptics";

export const deviceHaptics: Haptics = {
  playSuccess: () =>
    void ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  playTap: () => void ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Medium),
};
