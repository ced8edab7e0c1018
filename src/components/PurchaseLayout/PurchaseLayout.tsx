import { useFontScale } from "src/hooks/useFontScale";
import type { ReactElement, ReactNode } from "react";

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
  const fontScale = useFontScale();
  const isFooterFixed = !useIsCompactHeight() && fontScale <= MAX_FIXED_FOOTER_FONT_SCALE;

  return (
    <Screen header={header} footer={footer} footerPosition={isFooterFixed ? "fixed" : "inline"}>
      {children}
    </Screen>
  );
}
