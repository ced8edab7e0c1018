import { StyleSheet } from "react-native";

import { sceneColors } from "src/style/colors";
import { size } from "src/style/layout";

export const styles = StyleSheet.create({
  frame: { alignSelf: "center", overflow: "hidden" },
  // Separates the night landscape from a dark background.
  outline: {
    position: "absolute",
    inset: 0,
    borderWidth: size.border,
    borderColor: sceneColors.card,
    pointerEvents: "none",
  },
});
