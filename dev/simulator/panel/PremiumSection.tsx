import { httpsCallable } from "firebase/functions";
import type { ReactElement } from "react";

import { MONTHLY_PRODUCT_ID } from "contracts/storeProducts";
import type { FakeSubscriptionStatus } from "dev/fakes/fakeStoreBilling";
import type { FakeSubscription } from "dev/functions/devCallableSchemas";
import {
  PanelButton,
  PanelSection,
  PanelSwitch,
  type SectionProps,
} from "dev/simulator/panel/PanelControls";
import { useObservableState } from "dev/simulator/useObservableState";

const SUBSCRIPTIONS: Record<string, FakeSubscriptionStatus> = {
  Active: { status: "active" },
  "Not renewing": { status: "active", willRenew: false },
  Lapsed: { status: "expired" },
  Refunded: { status: "refunded" },
  "On hold": { status: "suspended" },
};

export function PremiumSection({ phone }: SectionProps): ReactElement {
  const { storeBilling, functions, logger } = phone;
  const store = useObservableState(storeBilling.state);

  /** Copies the phone's subscription to the emulator's fake store, then notifies the app. */
  function publishSubscription(): void {
    const { transaction, subscription, isReachable } = storeBilling.state.get();
    if (transaction) {
      const request: FakeSubscription = {
        ...(isReachable ? subscription : { status: "unreachable" }),
        purchaseToken: transaction.purchase.purchaseToken,
      };
      const setFakeSubscription = httpsCallable(functions, "setFakeSubscription");
      void setFakeSubscription(request).then(
        () => storeBilling.emitTransaction(),
        (error: unknown) => logger.logError(error),
      );
    }
  }

  function setSubscription(subscription: FakeSubscriptionStatus): void {
    if (!store.transaction) {
      storeBilling.addSubscription(MONTHLY_PRODUCT_ID);
    }
    storeBilling.state.set({ subscription });
    publishSubscription();
  }

  const isCurrentSubscription = ({ status, willRenew }: FakeSubscriptionStatus): boolean =>
    store.transaction !== null &&
    !store.subscription.expiresAt &&
    status === store.subscription.status &&
    willRenew === store.subscription.willRenew;

  return (
    <PanelSection title="Premium">
      {Object.entries(SUBSCRIPTIONS).map(([title, subscription]) => (
        <PanelButton
          key={title}
          title={title}
          isSelected={isCurrentSubscription(subscription)}
          onPress={() => setSubscription(subscription)}
        />
      ))}
      <PanelButton
        title="Renewal due"
        isSelected={Boolean(store.subscription.expiresAt)}
        onPress={() => setSubscription({ status: "active", expiresAt: phone.clock.now() })}
      />
      <PanelSwitch
        label="Store unreachable"
        isOn={!store.isReachable}
        onChange={(isOn) => {
          storeBilling.state.set({ isReachable: !isOn });
          publishSubscription();
        }}
      />
      <PanelSwitch
        label="Purchases restricted"
        isOn={store.isRestricted}
        onChange={(isRestricted) => storeBilling.state.set({ isRestricted })}
      />
      <PanelSwitch
        label="Purchases need approval"
        isOn={store.needsApproval}
        onChange={(needsApproval) => storeBilling.state.set({ needsApproval })}
      />
      {store.pendingProductId && (
        <PanelButton title="Approve purchase" onPress={() => storeBilling.approvePurchase()} />
      )}
    </PanelSection>
  );
}
