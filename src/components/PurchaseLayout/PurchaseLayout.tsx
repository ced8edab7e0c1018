import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { styles } from "src/components/PurchaseLayout/PurchaseLayout.styles";
import { Screen } from "src/components/Screen/Screen";
import { useIsCompactHeight } from "src/hooks/useIsCompactHeight";

const MAX_FIXED_FOOTER_FONT_SCALE = 1.15;

interface Props {
  header: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** A Screen whose footer scrolls with the content where it would cover the prices and terms. */
export function PurchaseLayout({ header, footer, children }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isFooterFixed = !useIsCompactHeight() && fontScale <= MAX_FIXED_FOOTER_FONT_SCALE;

  return (
    <Screen header={header} footer={isFooterFixed && footer}>
      {children}
      {!isFooterFixed && <View style={styles.scrollingFooter}>{footer}</View>}
    </Screen>
  );
}
