import { useIsCompactHeight } from "src/hooks/useIsCompactHeight";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { IconButton } from "src/components/IconButton/IconButton";
import { styles } from "src/components/ScreenHeader/ScreenHeader.styles";

interface Props {
  title?: string;
  /** Adds a Back button above the title, or before it on a short screen. */
  onBack?: () => void;
  /** Buttons at the end of the top row. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, onBack, actions }: Props): ReactElement {
  const isBesideBack = useIsCompactHeight() && onBack !== undefined;
  const heading = title && (
    <AppText
      role="heading"
      variant={isBesideBack ? "compactTitle" : "screenTitle"}
      style={styles.title}
    >
      {title}
    </AppText>
  );

  return (
    <View style={title !== undefined && !onBack && styles.tabHeader}>
      <View style={styles.row}>
        {onBack ? (
          <IconButton
            icon="chevron-back"
            color="accent"
            label="Back"
            onPress={onBack}
            style={styles.backButton}
          />
        ) : (
          heading
        )}
        {isBesideBack && heading}
        <View style={styles.actions}>{actions}</View>
      </View>
      {onBack && !isBesideBack && heading}
    </View>
  );
}
