import { Ionicons } from "@expo/vector-icons";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { Touchable } from "src/components/Touchable/Touchable";
import type { AppleSignInButtonProps } from "src/services/identityProviders/IdentityProviders";
import { radius, size, spacing } from "src/style/layout";
import { useAppTheme } from "src/style/themes";

const TITLE = "Continue with Apple";

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    height: size.button,
    borderRadius: radius.pill,
  },
});

export function FakeAppleSignInButton({ onPress }: AppleSignInButtonProps): ReactElement {
  const [backgroundColor, color] = useAppTheme().dark ? ["white", "black"] : ["black", "white"];
  return (
    <Touchable
      accessibilityRole="button"
      aria-label={TITLE}
      onPress={onPress}
      style={[styles.button, { backgroundColor }]}
    >
      <Ionicons name="logo-apple" color={color} size={size.icon} />
      <AppText variant="button" style={{ color }}>
        {TITLE}
      </AppText>
    </Touchable>
  );
}
