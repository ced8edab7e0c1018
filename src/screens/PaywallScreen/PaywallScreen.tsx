import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { type ProductId, YEARLY_PRODUCT_ID } from "contracts/storeProducts";
import { AppText } from "src/components/AppText/AppText";
import { Banner } from "src/components/Banner/Banner";
import { IconButton } from "src/components/IconButton/IconButton";
import { PremiumBenefits } from "src/components/PremiumBenefits/PremiumBenefits";
import { PurchaseLayout } from "src/components/PurchaseLayout/PurchaseLayout";
import { PurchaseNotice } from "src/components/PurchaseNotice/PurchaseNotice";
import { useAppSelector } from "src/hooks/store";
import { usePurchaseActions } from "src/hooks/usePurchaseActions";
import { useStyles } from "src/hooks/useStyles";
import type { RootScreenProps } from "src/navigation/routes";
import {
  selectEntitlement,
  selectPurchaseStep,
  selectSubscriptionSummary,
} from "src/redux/entitlement/entitlementSlice";
import { PaywallButton } from "src/screens/PaywallScreen/PaywallButton";
import { PaywallHero } from "src/screens/PaywallScreen/PaywallHero";
import { PaywallLinks } from "src/screens/PaywallScreen/PaywallLinks";
import { createStyles } from "src/screens/PaywallScreen/PaywallScreen.styles";
import { PlanPicker } from "src/screens/PaywallScreen/PlanPicker";
import { PlansLoadState } from "src/screens/PaywallScreen/PlansLoadState";
import { useLeaveOnPremium } from "src/screens/PaywallScreen/useLeaveOnPremium";
import { useStoreProducts } from "src/screens/PaywallScreen/useStoreProducts";

export function PaywallScreen({ navigation }: RootScreenProps<"Paywall">): ReactElement {
  const styles = useStyles(createStyles);
  const step = useAppSelector(selectPurchaseStep);
  const hasSubscribed = useAppSelector((state) => selectEntitlement(state).source === "store");
  const summary = useAppSelector(selectSubscriptionSummary);
  const actions = usePurchaseActions();
  const catalog = useStoreProducts();
  const [productId, setProductId] = useState<ProductId>(YEARLY_PRODUCT_ID);
  useLeaveOnPremium();

  const products = catalog.status === "loaded" ? catalog.products : [];
  const product = products.find((candidate) => candidate.productId === productId) ?? products[0];

  return (
    <PurchaseLayout
      header={
        <View style={styles.header}>
          <AppText variant="caption" color="accent" style={styles.headerTitle}>
            Doorpost Premium
          </AppText>
          <IconButton
            icon="close"
            label="Close"
            onPress={() => navigation.goBack()}
            style={styles.closeButton}
          />
        </View>
      }
      footer={
        <>
          <PurchaseNotice actions={actions} />
          <PaywallButton actions={actions} catalog={catalog} product={product} />
          <PaywallLinks actions={actions} />
        </>
      }
    >
      <PaywallHero />
      {hasSubscribed && <Banner message={`${summary.title}. ${summary.message}`} />}
      <View style={styles.benefits}>
        <PremiumBenefits />
      </View>
      {step === "subscribe" && product && (
        <PlanPicker
          products={products}
          selectedProduct={product}
          disabled={actions.isBusy}
          onSelect={(selectedProduct) => setProductId(selectedProduct.productId)}
        />
      )}
      {step === "subscribe" && !product && <PlansLoadState catalog={catalog} />}
    </PurchaseLayout>
  );
}
