import { useFontScale } from "src/hooks/useFontScale";
import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { createStyles } from "src/components/Banner/Banner.styles";
import { Button, type ButtonAction } from "src/components/Button/Button";
import { Icon, type IconName } from "src/components/Icon/Icon";
import { useStyles } from "src/hooks/useStyles";
import type { ColorName } from "src/style/colors";

type Tone = "info" | "success" | "error";

const TONES: Record<Tone, { icon: IconName; color: ColorName }> = {
  info: { icon: "information-circle", color: "accent" },
  success: { icon: "checkmark-circle", color: "success" },
  error: { icon: "alert-circle", color: "danger" },
};

/** At the default text size, a message up to this length wraps beside its action. */
const MAX_SHORT_MESSAGE_LENGTH = 60;

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonAction;
}

export function Banner({ message, tone = "info", icon, action }: Props): ReactElement {
  const styles = useStyles(createStyles);
  const isShort = message.length * useFontScale() ** 2 <= MAX_SHORT_MESSAGE_LENGTH;

  useEffect(() => {
    if (tone === "error") {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, tone]);

  return (
    <View style={[styles.banner, tone === "error" && styles.errorBanner]}>
      <View style={[styles.content, isShort && styles.shortContent]}>
        <Icon name={icon ?? TONES[tone].icon} color={TONES[tone].color} />
        <AppText
          role={tone === "error" ? "alert" : undefined}
          variant="secondary"
          style={styles.message}
        >
          {message}
        </AppText>
      </View>
      {action && <Button variant="text" size="small" style={styles.action} {...action} />}
    </View>
  );
}
