import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

import type { ColorName } from "src/style/colors";
import { useAppTheme } from "src/style/themes";
import { getMaxFontScale, type TextVariant, typography } from "src/style/typography";

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "center" | "right";
}

export function AppText({
  variant = "body",
  color = "text",
  align,
  style,
  ...textProps
}: Props): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
