import type { ReactElement } from "react";
import { View } from "react-native";

import type { ReminderType } from "contracts/rows";
import { Icon, type IconName } from "src/components/Icon/Icon";
import { createStyles } from "src/components/ReminderIcon/ReminderIcon.styles";
import { useStyles } from "src/hooks/useStyles";

const ICONS: Record<ReminderType, IconName> = {
  verse: "book",
  prayer: "flame",
  thought: "sparkles",
};

export function ReminderIcon({ type }: { type: ReminderType }): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.arch}>
      <Icon name={ICONS[type]} color="accent" />
    </View>
  );
}
