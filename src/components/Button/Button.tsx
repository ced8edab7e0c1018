import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { createStyles } from "src/components/Button/Button.styles";
import { Icon, type IconName } from "src/components/Icon/Icon";
import { Touchable } from "src/components/Touchable/Touchable";
import { useStyles } from "src/hooks/useStyles";
import type { ColorName } from "src/style/colors";
import { useAppTheme } from "src/style/themes";

type ButtonVariant = "filled" | "soft" | "outlined" | "text" | "quiet" | "danger";

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  filled: "onPrimary",
  soft: "text",
  outlined: "text",
  text: "accent",
  quiet: "textSecondary",
  danger: "danger",
};

/** A button that a parent component renders in its own variant. */
export interface ButtonAction {
  title: string;
  onPress: () => void;
}

interface Props extends ButtonAction {
  variant?: ButtonVariant;
  size?: "large" | "small";
  icon?: IconName;
  disabled?: boolean;
  isLoading?: boolean;
  /** Replaces `title` for screen readers. */
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  title,
  onPress,
  variant = "filled",
  size = "large",
  icon,
  disabled = false,
  isLoading = false,
  "aria-label": label = title,
  style,
}: Props): ReactElement {
  const styles = useStyles(createStyles);
  const { colors } = useAppTheme();
  const labelColor = LABEL_COLORS[variant];
  // The quiet variant is already muted; dimming it further would make its title illegible.
  const isDimmed = disabled && variant !== "quiet";

  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[size], styles[variant], isDimmed && styles.disabled, style]}
    >
      {isLoading && <ActivityIndicator color={colors[labelColor]} />}
      {icon && !isLoading && <Icon name={icon} color={labelColor} />}
      <AppText
        variant={size === "large" ? "button" : "label"}
        color={labelColor}
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
    </Touchable>
  );
}
