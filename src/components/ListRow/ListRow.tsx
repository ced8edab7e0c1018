import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { FieldError } from "src/components/FieldError/FieldError";
import { Icon, type IconName } from "src/components/Icon/Icon";
import { styles } from "src/components/ListRow/ListRow.styles";
import { Touchable } from "src/components/Touchable/Touchable";
import type { ColorName } from "src/style/colors";
import { size } from "src/style/layout";

interface Props {
  title: string;
  subtitle?: string;
  /** The current value, shown at the end of the row. */
  value?: string;
  /** Shown below the row. */
  error?: string;
  icon?: IconName;
  /** `link` leads to another screen and has a chevron; `action` and `danger` act at once. */
  variant?: "link" | "action" | "danger";
  onPress?: () => void;
  /** A control of its own at the end of the row, such as a Toggle. */
  control?: ReactNode;
}

const TITLE_COLORS: Record<NonNullable<Props["variant"]>, ColorName> = {
  link: "text",
  action: "accent",
  danger: "danger",
};

export function ListRow({
  title,
  subtitle,
  value,
  error,
  icon,
  variant = "link",
  onPress,
  control,
}: Props): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} color={variant === "danger" ? "danger" : "accent"} />}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <AppText
            variant={variant === "link" ? "body" : "bodyStrong"}
            color={TITLE_COLORS[variant]}
          >
            {title}
          </AppText>
          {subtitle && (
            <AppText variant="secondary" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {value && (
          <AppText color="textSecondary" style={styles.value}>
            {value}
          </AppText>
        )}
      </View>
      {onPress && variant === "link" && !control && (
        <Icon name="chevron-forward" color="textSecondary" size={size.iconSm} />
      )}
    </>
  );

  return (
    <View style={error !== undefined && styles.rowWithError}>
      <View style={styles.row}>
        {onPress ? (
          <Touchable
            role="button"
            aria-label={[title, subtitle, value].filter(Boolean).join(", ")}
            onPress={onPress}
            style={styles.content}
          >
            {content}
          </Touchable>
        ) : (
          <View style={styles.content}>{content}</View>
        )}
        {control}
      </View>
      <FieldError message={error} />
    </View>
  );
}
