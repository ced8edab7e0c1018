import { useFontScale } from "src/hooks/useFontScale";
import { BottomFade } from "src/components/Screen/BottomFade";
import { TabBarLayoutContext } from "@react-navigation/bottom-tabs";
import { type ReactElement, type ReactNode, use } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles } from "src/components/Screen/Screen.styles";
import { useStyles } from "src/hooks/useStyles";

/** Below this ratio of window height to font scale, a fixed footer would hide too much content. */
const MIN_HEIGHT_FOR_FIXED_FOOTER = 400;

interface Props {
  /** Stays above the content; usually a ScreenHeader. */
  header?: ReactNode;
  /** Stays below the content and above the keyboard; usually the screen's filled button. */
  footer?: ReactNode;
  /** `inline` scrolls the footer with the content, as very large text does in any case. */
  footerPosition?: "fixed" | "inline";
  /** `scroll` wraps the children in a ScrollView with the screen margin. `fill` suits a list. */
  layout?: "scroll" | "fill";
  /** `plain` omits the fade, which would dim the line that the user is typing in a long text. */
  bottomEdge?: "faded" | "plain";
  children: ReactNode;
}

/** Keeps a screen clear of the status bar, the home indicator and the keyboard. */
export function Screen({
  header,
  footer,
  footerPosition = "fixed",
  layout = "scroll",
  bottomEdge = "faded",
  children,
}: Props): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(TabBarLayoutContext) !== undefined;
  const isHeightInsufficient =
    useSafeAreaFrame().height / useFontScale() < MIN_HEIGHT_FOR_FIXED_FOOTER;
  const isFooterInline =
    layout === "scroll" && (footerPosition === "inline" || isHeightInsufficient);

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
        <View style={styles.fill}>
          {layout === "scroll" ? (
            <ScrollView
              keyboardDismissMode="interactive"
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
              {footer && isFooterInline && <View style={styles.inlineFooter}>{footer}</View>}
            </ScrollView>
          ) : (
            children
          )}
          {bottomEdge === "faded" && !isAboveTabBar && <BottomFade />}
        </View>
        {footer && !isFooterInline && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}
