import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { ConfirmSheet } from "src/components/ConfirmSheet/ConfirmSheet";
import { ListRow } from "src/components/ListRow/ListRow";
import { ListSection } from "src/components/ListSection/ListSection";
import { formatCount } from "src/domain/formatting";
import { useAppSelector } from "src/hooks/store";
import { useAccountAction } from "src/hooks/useAccountAction";
import { signOut } from "src/redux/account/signOut";
import { selectPendingRowCount } from "src/redux/sync/syncSlice";
import { AccountLayout } from "src/screens/AccountScreen/AccountLayout";
import { AccountSummary } from "src/screens/AccountScreen/AccountSummary";
import { SyncDisclosure } from "src/screens/AccountScreen/SyncDisclosure";
import { SyncSection } from "src/screens/AccountScreen/SyncSection";
import type { AuthUser } from "src/services/auth/AuthClient";

function getSignOutMessage(pendingRowCount: number): string {
  return pendingRowCount === 0
    ? "Everything stays on this phone. It stops syncing until you sign in again."
    : `Everything stays on this phone, including ${formatCount(pendingRowCount, "change")} that will sync when you sign in again.`;
}

export function AccountDetails({ user }: { user: AuthUser }): ReactElement {
  const navigation = useNavigation();
  const pendingRowCount = useAppSelector(selectPendingRowCount);
  const action = useAccountAction<"signOut">();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  function confirmSignOut(): void {
    setIsConfirmingSignOut(false);
    action.run("signOut", signOut());
  }

  return (
    <AccountLayout action={action}>
      <AccountSummary
        icon="person"
        title="You’re signed in"
        message={user.email ?? "Your address is hidden."}
      />
      <SyncSection />
      <ListSection>
        <ListRow
          icon="log-out-outline"
          variant="action"
          title={action.runningName ? "Signing out…" : "Sign out"}
          onPress={() => setIsConfirmingSignOut(true)}
        />
        <ListRow
          icon="trash-outline"
          variant="danger"
          title="Delete account"
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </ListSection>
      <SyncDisclosure />
      {isConfirmingSignOut && (
        <ConfirmSheet
          title="Sign out?"
          message={getSignOutMessage(pendingRowCount)}
          choices={[{ title: "Yes, sign out", onPress: confirmSignOut }]}
          onCancel={() => setIsConfirmingSignOut(false)}
        />
      )}
    </AccountLayout>
  );
}
