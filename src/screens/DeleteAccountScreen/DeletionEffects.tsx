import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { AppText } from "src/components/AppText/AppText";
import { Banner } from "src/components/Banner/Banner";
import { ListRow } from "src/components/ListRow/ListRow";
import { ListSection } from "src/components/ListSection/ListSection";
import { useAppSelector } from "src/hooks/store";
import { selectEntitlement, selectHasPremium } from "src/redux/entitlement/entitlementSlice";

export function DeletionEffects({ email }: { email: string | null }): ReactElement {
  const navigation = useNavigation();
  // A subscription whose payment failed grants no premium, yet the store can still charge for it.
  const hasSubscription = useAppSelector(
    (state) => selectHasPremium(state) || selectEntitlement(state).lapseReason === "suspended",
  );

  return (
    <>
      <AppText color="textSecondary">
        This deletes {email ? `the account for ${email}` : "your account"}. It can’t be undone.
      </AppText>
      {hasSubscription && (
        <Banner
          icon="card"
          message="Deleting your account doesn’t cancel your subscription. It continues until you cancel it in the store where you bought it."
          action={{ title: "Manage", onPress: () => navigation.navigate("Subscription") }}
        />
      )}
      <ListSection>
        <ListRow
          icon="cloud-offline-outline"
          title="Your backup is erased"
          subtitle="Your sign-in and everything you synced are removed from the server."
        />
        <ListRow
          icon="phone-portrait-outline"
          title="This phone is up to you"
          subtitle="Next, you choose whether to keep your journal here."
        />
        <ListRow
          icon="copy-outline"
          title="Other phones sign out"
          subtitle="They keep the copy they already have."
        />
      </ListSection>
    </>
  );
}
