import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { Icon, type IconName } from "src/components/Icon/Icon";
import { createStyles } from "src/components/IconButton/IconButton.styles";
import { Touchable } from "src/components/Touchable/Touchable";
import { useStyles } from "src/hooks/useStyles";
import type { ColorName } from "src/style/colors";
import { size } from "src/style/layout";

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: "plain" | "filled";
  color?: ColorName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  color = variant === "filled" ? "onPrimary" : "text",
  disabled = false,
  style,
}: Props): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.plain, styles[variant], disabled && styles.disabled, style]}
    >
      <Icon name={icon} color={color} size={size.iconLg} />
    </Touchable>
  );
}
