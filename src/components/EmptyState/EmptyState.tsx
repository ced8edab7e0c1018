import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { ArchLandscape } from "src/components/ArchLandscape/ArchLandscape";
import { Button, type ButtonAction } from "src/components/Button/Button";
import { styles } from "src/components/EmptyState/EmptyState.styles";
import type { IconName } from "src/components/Icon/Icon";
import { useIsCompactHeight } from "src/hooks/useIsCompactHeight";

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonAction;
}

/** For a screen or list without content. Its container must scroll. */
export function EmptyState({ icon, title, message, action }: Props): ReactElement {
  const illustrationWidth = useIsCompactHeight() ? 84 : 116;

  return (
    <View style={styles.container}>
      <ArchLandscape width={illustrationWidth} icon={icon} />
      <AppText role="heading" variant="sectionTitle" align="center" style={styles.title}>
        {title}
      </AppText>
      {message && (
        <AppText color="textSecondary" align="center" style={styles.message}>
          {message}
        </AppText>
      )}
      {action && <Button variant="soft" style={styles.action} {...action} />}
    </View>
  );
}
