import { StyleSheet } from "react-native";

import { sceneColors } from "src/style/colors";
import { radius, size } from "src/style/layout";

export const styles = StyleSheet.create({
  icon: { width: size.appIcon, height: size.appIcon, borderRadius: radius.sm },
  tile: { alignItems: "center", justifyContent: "center", borderRadius: radius.sm },
  initial: { color: sceneColors.text },
});
