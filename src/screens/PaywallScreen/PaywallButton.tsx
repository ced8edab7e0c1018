import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "src/components/Button/Button";
import { useAppSelector } from "src/hooks/store";
import type { PurchaseActions } from "src/hooks/usePurchaseActions";
import { selectPurchaseStep } from "src/redux/entitlement/entitlementSlice";
import type { StoreProducts } from "src/screens/PaywallScreen/useStoreProducts";
import type { StoreProduct } from "src/services/storeBilling/StoreBilling";

interface Props {
  actions: PurchaseActions;
  catalog: StoreProducts;
  /** The selected plan; undefined until `catalog` has loaded. */
  product: StoreProduct | undefined;
}

/** The main button, which performs the next step of the purchase. */
export function PaywallButton({ actions, catalog, product }: Props): ReactElement | null {
  const navigation = useNavigation();
  const step = useAppSelector(selectPurchaseStep);
  const { purchase, refresh, isBusy } = actions;

  if (step === "none") {
    return <Button title="Done" onPress={() => navigation.goBack()} />;
  }
  if (step === "confirm") {
    return <Button title="Check again" isLoading={isBusy} onPress={refresh.run} />;
  }
  if (step === "resume") {
    return (
      <Button
        title="View subscription"
        onPress={() => navigation.dispatch(StackActions.popTo("Subscription"))}
      />
    );
  }
  if (!product) {
    return catalog.status === "failed" ? (
      <Button title="Try again" onPress={catalog.retryLoad} />
    ) : null;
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
