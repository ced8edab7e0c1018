import { StyleSheet } from "react-native";

import { sceneColors } from "src/style/colors";
import { radius } from "src/style/layout";

export const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", borderRadius: radius.sm },
  initial: { color: sceneColors.text },
});
