import type { ReactElement } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "src/components/AppText/AppText";
import { FadeIn } from "src/components/FadeIn/FadeIn";
import type { SheetProps } from "src/components/Sheet/Sheet";
import { createStyles } from "src/components/Sheet/Sheet.styles";
import { useStyles } from "src/hooks/useStyles";

export function SheetPanel({ title, onDismiss, children }: SheetProps): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <FadeIn style={[styles.overlay, { paddingTop: insets.top }]}>
      <Pressable role="button" aria-label="Dismiss" onPress={onDismiss} style={styles.backdrop} />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onDismiss}
        style={[styles.panel, { paddingBottom: insets.bottom }]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <AppText role="heading" variant="compactTitle">
            {title}
          </AppText>
          {children}
        </ScrollView>
      </View>
    </FadeIn>
  );
}
