import { type ReactElement, useEffect } from "react";
import { View } from "react-native";

import { Button } from "src/components/Button/Button";
import { ListSection } from "src/components/ListSection/ListSection";
import { LoadingState } from "src/components/LoadingState/LoadingState";
import { PremiumBenefits } from "src/components/PremiumBenefits/PremiumBenefits";
import { PurchaseLayout } from "src/components/PurchaseLayout/PurchaseLayout";
import { PurchaseNotice } from "src/components/PurchaseNotice/PurchaseNotice";
import { Screen } from "src/components/Screen/Screen";
import { ScreenHeader } from "src/components/ScreenHeader/ScreenHeader";
import { STORE_NAMES } from "src/domain/entitlement/subscriptionTexts";
import { useAppDispatch, useAppSelector } from "src/hooks/store";
import { usePurchaseActions } from "src/hooks/usePurchaseActions";
import { useServices } from "src/hooks/useServices";
import type { RootScreenProps } from "src/navigation/routes";
import {
  selectEntitlement,
  selectIsEntitlementLoaded,
  selectPurchaseStep,
} from "src/redux/entitlement/entitlementSlice";
import { refreshEntitlement } from "src/redux/entitlement/entitlementThunks";
import { styles } from "src/screens/SubscriptionScreen/SubscriptionScreen.styles";
import { SubscriptionSummaryCard } from "src/screens/SubscriptionScreen/SubscriptionSummaryCard";

export function SubscriptionScreen({ navigation }: RootScreenProps<"Subscription">): ReactElement {
  const dispatch = useAppDispatch();
  const { appLifecycle, storeBilling } = useServices();
  const isLoaded = useAppSelector(selectIsEntitlementLoaded);
  const { store } = useAppSelector(selectEntitlement);
  const step = useAppSelector(selectPurchaseStep);
  const actions = usePurchaseActions();
  const { manage, refresh, restore, isBusy } = actions;
  const deviceStore = storeBilling.getStore();
  const isBilledHere = store === deviceStore;
  const hasSubscription = step === "none" || step === "resume";

  // The user may return from cancelling in the store, which sends the app no transaction.
  useEffect(
    () =>
      appLifecycle.addStateListener((lifecycleState) => {
        if (lifecycleState === "active") {
          void dispatch(refreshEntitlement());
        }
      }),
    [appLifecycle, dispatch],
  );

  const header = <ScreenHeader title="Premium" onBack={() => navigation.goBack()} />;
  if (!isLoaded) {
    return (
      <Screen header={header}>
        <LoadingState message="Checking your subscription…" />
      </Screen>
    );
  }

  const footer = (
    <>
      <PurchaseNotice actions={actions} />
      {hasSubscription && isBilledHere && (
        <Button title="Manage subscription" isLoading={manage.isRunning} onPress={manage.run} />
      )}
      {step === "confirm" && (
        <Button title="Check again" isLoading={isBusy} onPress={refresh.run} />
      )}
      {step === "subscribe" && (
        <Button title="See plans" onPress={() => navigation.navigate("Paywall")} />
      )}
      <Button
        title="Restore purchases"
        variant="text"
        size="small"
        isLoading={restore.isRunning}
        onPress={restore.run}
      />
    </>
  );

  const billingNote = isBilledHere
    ? `Billed by ${STORE_NAMES[deviceStore]}, where you can cancel at any time. Deleting Doorpost or your account doesn’t cancel it.`
    : "You subscribed through another app store. To change or cancel, use the phone you subscribed on or that store’s website.";

  return (
    <PurchaseLayout header={header} footer={footer}>
      <SubscriptionSummaryCard />
      <ListSection title="Included in Premium" footnote={hasSubscription ? billingNote : undefined}>
        <View style={styles.benefits}>
          <PremiumBenefits />
        </View>
      </ListSection>
    </PurchaseLayout>
  );
}
