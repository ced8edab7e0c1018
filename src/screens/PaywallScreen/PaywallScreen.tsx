import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { type ProductId, YEARLY_PRODUCT_ID } from "contracts/storeProducts";
import { AppText } from "src/components/AppText/AppText";
import { Banner } from "src/components/Banner/Banner";
import { Button } from "src/components/Button/Button";
import { IconButton } from "src/components/IconButton/IconButton";
import { LoadingState } from "src/components/LoadingState/LoadingState";
import { PremiumBenefits } from "src/components/PremiumBenefits/PremiumBenefits";
import { PurchaseLayout } from "src/components/PurchaseLayout/PurchaseLayout";
import { PurchaseNotice } from "src/components/PurchaseNotice/PurchaseNotice";
import { STORE_NAMES } from "src/domain/subscriptionTexts";
import { useAppSelector } from "src/hooks/store";
import { usePurchaseActions } from "src/hooks/usePurchaseActions";
import { useServices } from "src/hooks/useServices";
import { useStyles } from "src/hooks/useStyles";
import type { RootScreenProps } from "src/navigation/routes";
import {
  selectEntitlement,
  selectPurchaseStep,
  selectSubscriptionSummary,
} from "src/redux/entitlement/entitlementSlice";
import { PaywallHero } from "src/screens/PaywallScreen/PaywallHero";
import { PaywallLinks } from "src/screens/PaywallScreen/PaywallLinks";
import { createStyles } from "src/screens/PaywallScreen/PaywallScreen.styles";
import { PlanPicker } from "src/screens/PaywallScreen/PlanPicker";
import { useLeaveOnPremium } from "src/screens/PaywallScreen/useLeaveOnPremium";
import { useStoreProducts } from "src/screens/PaywallScreen/useStoreProducts";

export function PaywallScreen({ navigation }: RootScreenProps<"Paywall">): ReactElement {
  const styles = useStyles(createStyles);
  const storeName = STORE_NAMES[useServices().storeBilling.getStore()];
  const step = useAppSelector(selectPurchaseStep);
  const hasSubscribed = useAppSelector((state) => selectEntitlement(state).source === "store");
  const summary = useAppSelector(selectSubscriptionSummary);
  const actions = usePurchaseActions();
  const catalog = useStoreProducts();
  const [productId, setProductId] = useState<ProductId>(YEARLY_PRODUCT_ID);
  useLeaveOnPremium();

  const products = catalog.status === "loaded" ? catalog.products : [];
  const product = products.find((candidate) => candidate.productId === productId) ?? products[0];

  function renderPlans(): ReactElement {
    if (product) {
      return (
        <PlanPicker
          products={products}
          selectedProduct={product}
          disabled={actions.isBusy}
          onSelect={(selectedProduct) => setProductId(selectedProduct.productId)}
        />
      );
    }
    if (catalog.status !== "failed") {
      return <LoadingState message={`Getting prices from ${storeName}…`} />;
    }
    const message =
      catalog.errorCode === "storeUnreachable"
        ? `We couldn’t reach ${storeName} for prices. Check your connection and try again.`
        : `Premium isn’t available from ${storeName} right now. Check that you’re signed in there, or try again later.`;
    return <Banner tone="error" icon="cloud-offline" message={message} />;
  }

  function renderMainButton(): ReactElement | false {
    const { purchase, refresh, isBusy } = actions;
    if (step === "none") {
      return <Button title="Done" onPress={() => navigation.goBack()} />;
    }
    if (step === "confirm") {
      return <Button title="Check again" isLoading={isBusy} onPress={refresh.run} />;
    }
    if (step === "resume") {
      return <Button title="View subscription" onPress={() => navigation.popTo("Subscription")} />;
    }
    if (!product) {
      return (
        catalog.status === "failed" && <Button title="Try again" onPress={catalog.retryLoad} />
      );
    }
    return (
      <Button
        title={`Subscribe for ${product.displayPrice} a ${product.period}`}
        disabled={isBusy && !purchase.isRunning}
        isLoading={purchase.isRunning}
        onPress={() => purchase.run(product.productId)}
      />
    );
  }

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
          {renderMainButton()}
          <PaywallLinks actions={actions} />
        </>
      }
    >
      <PaywallHero />
      {hasSubscribed && <Banner message={`${summary.title}. ${summary.message}`} />}
      <View style={styles.benefits}>
        <PremiumBenefits />
      </View>
      {step === "subscribe" && renderPlans()}
    </PurchaseLayout>
  );
}
