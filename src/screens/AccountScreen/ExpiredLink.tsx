import type { ReactElement } from "react";

import { Button } from "src/components/Button/Button";
import { EmptyState } from "src/components/EmptyState/EmptyState";
import { useAccountAction } from "src/hooks/useAccountAction";
import { sendEmailLink } from "src/redux/account/emailLinks";
import { AccountLayout } from "src/screens/AccountScreen/AccountLayout";
import { CancelLinkButton } from "src/screens/AccountScreen/CancelLinkButton";

export function ExpiredLink({ email }: { email: string }): ReactElement {
  const action = useAccountAction<"send" | "cancel">();

  return (
    <AccountLayout
      action={action}
      buttons={
        <>
          <Button
            title="Send a new link"
            isLoading={action.runningName === "send"}
            onPress={() => action.run("send", sendEmailLink({ email, purpose: "signIn" }))}
          />
          <CancelLinkButton run={action.run} />
        </>
      }
    >
      <EmptyState
        icon="time"
        title="That link no longer works"
        message={`It has expired or was already used. We can send a new one to ${email}.`}
      />
    </AccountLayout>
  );
}
