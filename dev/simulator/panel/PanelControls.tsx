import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import type { BrowserPhone } from "dev/browser/createBrowserPhone";
import { createStyles } from "dev/simulator/panel/SimulatorPanel.styles";
import { AppText } from "src/components/AppText/AppText";
import { Toggle } from "src/components/Toggle/Toggle";
import { Touchable } from "src/components/Touchable/Touchable";
import { useStyles } from "src/hooks/useStyles";

export interface SectionProps {
  phone: BrowserPhone;
}

/** Lays its children out in wrapping rows. */
export function PanelSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <AppText variant="caption" color="textSecondary" style={styles.fullRow}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

export function PanelText({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <AppText variant="secondary" style={styles.fullRow}>
      {children}
    </AppText>
  );
}

interface ButtonProps {
  title: string;
  isSelected?: boolean;
  onPress: () => void;
}

export function PanelButton({ title, isSelected = false, onPress }: ButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      accessibilityRole="button"
      onPress={onPress}
      style={[styles.button, isSelected && styles.selectedButton]}
    >
      <AppText variant="secondary" color={isSelected ? "onPrimary" : "text"}>
        {title}
      </AppText>
    </Touchable>
  );
}

export function PanelSwitch(props: Parameters<typeof Toggle>[0]): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.fullRow, styles.switchRow]}>
      <AppText variant="secondary">{props.label}</AppText>
      <Toggle {...props} />
    </View>
  );
}
