import { StyleSheet } from "react-native";

import { radius, size } from "src/style/layout";

export const styles = StyleSheet.create({
  icon: { width: size.appIcon, height: size.appIcon, borderRadius: radius.sm },
});
