import { StyleSheet } from "react-native";

export const scrollStyles = StyleSheet.create({
  // The rest of the height belongs to the landscape.
  scrollView: { flexGrow: 0, flexShrink: 0, maxHeight: "60%" },
});
