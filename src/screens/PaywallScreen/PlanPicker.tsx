import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { Icon } from "src/components/Icon/Icon";
import { Touchable } from "src/components/Touchable/Touchable";
import { getYearlySavingsPercent } from "src/domain/entitlement/planSavings";
import { STORE_NAMES } from "src/domain/entitlement/subscriptionTexts";
import { useServices } from "src/hooks/useServices";
import { useStyles } from "src/hooks/useStyles";
import { createStyles } from "src/screens/PaywallScreen/PaywallScreen.styles";
import type { StoreProduct } from "src/services/storeBilling/StoreBilling";
import { size } from "src/style/layout";

const PLAN_NAMES: Record<StoreProduct["period"], string> = { month: "Monthly", year: "Yearly" };

interface Props {
  products: StoreProduct[];
  selectedProduct: StoreProduct;
  disabled: boolean;
  onSelect: (product: StoreProduct) => void;
}

/** The plans at the store's own prices, and the renewal terms of the selected one. */
export function PlanPicker({ products, selectedProduct, disabled, onSelect }: Props): ReactElement {
  const styles = useStyles(createStyles);
  const storeName = STORE_NAMES[useServices().storeBilling.getStore()];
  const savingsPercent = getYearlySavingsPercent(products);

  function renderPlan(product: StoreProduct): ReactElement {
    const { productId, period, displayPrice } = product;
    const isSelected = productId === selectedProduct.productId;
    const savings = period === "year" && savingsPercent > 0 ? `Save ${savingsPercent}%` : null;
    return (
      <Touchable
        key={productId}
        role="radio"
        aria-label={[PLAN_NAMES[period], `${displayPrice} a ${period}`, savings]
          .filter(Boolean)
          .join(", ")}
        aria-checked={isSelected}
        disabled={disabled}
        onPress={() => onSelect(product)}
        style={[styles.plan, isSelected && styles.selectedPlan]}
      >
        <Icon
          name={isSelected ? "checkmark-circle" : "ellipse-outline"}
          color={isSelected ? "primary" : "textSecondary"}
          size={size.iconLg}
        />
        <View style={styles.planTexts}>
          <View>
            <AppText variant="bodyStrong">{PLAN_NAMES[period]}</AppText>
            {savings && (
              <AppText variant="secondary" color="accent">
                {savings}
              </AppText>
            )}
          </View>
          <AppText variant="secondary" color="textSecondary" style={styles.price}>
            <AppText variant="verse">{displayPrice}</AppText> / {period}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <>
      <View role="radiogroup" aria-label="Plan" style={styles.plans}>
        {products.map((product) => renderPlan(product))}
      </View>
      <AppText variant="secondary" color="textSecondary" align="center">
        Billed by {storeName}. Renews automatically at {selectedProduct.displayPrice} a{" "}
        {selectedProduct.period} unless you cancel there at least 24 hours before it renews.
      </AppText>
    </>
  );
}
