import type { ReactElement } from "react";
import { View } from "react-native";

import { MONTHLY_PRODUCT_ID, type ProductId, YEARLY_PRODUCT_ID } from "contracts/storeProducts";
import { AppText } from "src/components/AppText/AppText";
import { ArchLandscape } from "src/components/ArchLandscape/ArchLandscape";
import { Card } from "src/components/Card/Card";
import { useAppSelector } from "src/hooks/store";
import { useIsCompactHeight } from "src/hooks/useIsCompactHeight";
import {
  selectEntitlement,
  selectHasPremium,
  selectSubscriptionSummary,
} from "src/redux/entitlement/entitlementSlice";
import { styles } from "src/screens/SubscriptionScreen/SubscriptionScreen.styles";

const PLAN_TITLES: Record<ProductId, string> = {
  [MONTHLY_PRODUCT_ID]: "Monthly plan",
  [YEARLY_PRODUCT_ID]: "Yearly plan",
};

export function SubscriptionSummaryCard(): ReactElement {
  const { productId } = useAppSelector(selectEntitlement);
  const hasPremium = useAppSelector(selectHasPremium);
  const { title, message } = useAppSelector(selectSubscriptionSummary);
  const illustrationWidth = useIsCompactHeight() ? 56 : 76;

  return (
    <Card style={styles.summary}>
      <ArchLandscape timeOfDay={hasPremium ? "dawn" : "day"} width={illustrationWidth} />
      <View style={styles.summaryTexts}>
        {productId && (
          <AppText variant="caption" color="accent">
            {PLAN_TITLES[productId]}
          </AppText>
        )}
        <AppText role="heading" variant="sectionTitle">
          {title}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {message}
        </AppText>
      </View>
    </Card>
  );
}
