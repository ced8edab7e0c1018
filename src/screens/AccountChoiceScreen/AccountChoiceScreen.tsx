import { type ReactElement, useEffect, useState } from "react";
import { Keyboard } from "react-native";

import { AccountFailureBanner } from "src/components/AccountFailureBanner/AccountFailureBanner";
import { Banner } from "src/components/Banner/Banner";
import { Button } from "src/components/Button/Button";
import { ConfirmSheet } from "src/components/ConfirmSheet/ConfirmSheet";
import { EmptyState } from "src/components/EmptyState/EmptyState";
import { Screen } from "src/components/Screen/Screen";
import { formatCount } from "src/domain/formatting";
import { useAppSelector } from "src/hooks/store";
import { useAccountAction } from "src/hooks/useAccountAction";
import { useBackHandler } from "src/hooks/useBackHandler";
import { type AccountChoice, applyAccountChoice } from "src/redux/account/accountChoice";
import { signOut } from "src/redux/account/signOut";
import { selectSignedInUser } from "src/redux/auth/authSlice";
import { selectJournalDrafts } from "src/redux/journal/journalDraftsSlice";
import { selectPendingRowCount } from "src/redux/sync/syncSlice";

export function AccountChoiceScreen(): ReactElement {
  const email = useAppSelector((state) => selectSignedInUser(state)?.email);
  const pendingRowCount = useAppSelector(selectPendingRowCount);
  const draftCount = useAppSelector(selectJournalDrafts).length;
  const action = useAccountAction<AccountChoice | "signOut">();
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);

  function cancelSignIn(): void {
    action.run("signOut", signOut());
  }

  function confirmErase(): void {
    setIsConfirmingErase(false);
    action.run("erase", applyAccountChoice("erase"));
  }

  useBackHandler(cancelSignIn);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Screen
      footer={
        <>
          {action.errorCode && (
            <AccountFailureBanner errorCode={action.errorCode} onRetry={action.retry} />
          )}
          <Button
            title="Add it to this account"
            isLoading={action.runningName === "merge"}
            onPress={() => action.run("merge", applyAccountChoice("merge"))}
          />
          <Button
            variant="soft"
            title="Remove it from this phone"
            isLoading={action.runningName === "erase"}
            onPress={() => setIsConfirmingErase(true)}
          />
          <Button
            variant="quiet"
            size="small"
            title="Cancel and sign out"
            isLoading={action.runningName === "signOut"}
            onPress={cancelSignIn}
          />
        </>
      }
    >
      <EmptyState
        icon="swap-horizontal"
        title="This phone’s data is from another account"
        message={`You signed in ${email ? `as ${email}` : "to a different account"}. Nothing syncs until you choose what happens to the journal and everything else here.`}
      />
      {isConfirmingErase && (
        <ConfirmSheet
          title="Remove this phone’s data?"
          message="Your journal, prayers, guarded apps and settings leave this phone, and the journal lock turns off. The other account isn’t changed."
          choices={[{ title: "Remove data", variant: "danger", onPress: confirmErase }]}
          onCancel={() => setIsConfirmingErase(false)}
        >
          {pendingRowCount > 0 && (
            <Banner
              tone="error"
              message={`${formatCount(pendingRowCount, "change")} never synced and would be lost for good. To avoid that, sign in to the other account first.`}
            />
          )}
          {draftCount > 0 && (
            <Banner
              tone="error"
              message={`${formatCount(draftCount, "draft")} would be lost for good, because drafts stay only on this phone.`}
            />
          )}
        </ConfirmSheet>
      )}
    </Screen>
  );
}
