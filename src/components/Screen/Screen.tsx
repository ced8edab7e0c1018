import { TabBarLayoutContext } from "@react-navigation/bottom-tabs";
import { type ReactElement, type ReactNode, use } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles } from "src/components/Screen/Screen.styles";
import { useStyles } from "src/hooks/useStyles";

interface Props {
  /** Stays above the content; usually a ScreenHeader. */
  header?: ReactNode;
  /** Stays below the content and above the keyboard; usually the screen's filled button. */
  footer?: ReactNode;
  /** `scroll` wraps the children in a ScrollView with the screen margin. `fill` suits a list. */
  layout?: "scroll" | "fill";
  children: ReactNode;
}

/** Keeps a screen clear of the status bar, the home indicator and the keyboard. */
export function Screen({ header, footer, layout = "scroll", children }: Props): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(TabBarLayoutContext) !== undefined;

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: isAboveTabBar ? 0 : insets.bottom },
      ]}
    >
      {/* Android needs the padding too: an edge-to-edge window is not resized by the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header && <View style={styles.header}>{header}</View>}
        {layout === "scroll" ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}
