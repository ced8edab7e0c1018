import type { ReactElement } from "react";
import { View } from "react-native";
import { createStyles } from "src/components/ArchIcon/ArchIcon.styles";
import { Icon, type IconName } from "src/components/Icon/Icon";
import { useStyles } from "src/hooks/useStyles";

/** An icon on an arch-shaped tile. */
export function ArchIcon({ name }: { name: IconName }): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.arch}>
      <Icon name={name} color="accent" />
    </View>
  );
}
