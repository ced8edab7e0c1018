import { StyleSheet } from "react-native";

import { spacing } from "src/style/layout";

export const styles = StyleSheet.create({
  rowWithError: { paddingBottom: spacing.md },
});
