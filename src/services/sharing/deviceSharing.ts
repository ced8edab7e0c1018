import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { captureRef } from "react-native-view-shot";

import type { Sharing } from "src/services/sharing/Sharing";

export const deviceSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareViewAsImage(viewRef) {
    const imagePath = await captureRef(viewRef, { format: "png", result: "tmpfile" });
    // captureRef returns a file URI on Android and a bare path on iOS.
    const imageUri = imagePath.startsWith("/") ? `file://${imagePath}` : imagePath;
    await shareAsync(imageUri, { mimeType: "image/png", UTI: "public.png" });
  },
};
