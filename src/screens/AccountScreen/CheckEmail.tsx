import { type ReactElement, useState } from "react";

import { Banner } from "src/components/Banner/Banner";
import { Button } from "src/components/Button/Button";
import { EmptyState } from "src/components/EmptyState/EmptyState";
import { useAccountAction } from "src/hooks/useAccountAction";
import type { LinkRequest } from "src/redux/account/accountSlice";
import { sendEmailLink } from "src/redux/account/emailLinks";
import { AccountLayout } from "src/screens/AccountScreen/AccountLayout";
import { CancelLinkButton } from "src/screens/AccountScreen/CancelLinkButton";

export function CheckEmail({ request }: { request: LinkRequest }): ReactElement {
  const action = useAccountAction<"resend" | "cancel">();
  const [hasResent, setHasResent] = useState(false);

  function resendLink(): void {
    setHasResent(false);
    action.run("resend", async (dispatch) => {
      await dispatch(sendEmailLink(request));
      setHasResent(true);
    });
  }

  return (
    <AccountLayout
      action={action}
      buttons={
        <>
          {hasResent && <Banner tone="success" message="A new link is on its way." />}
          <Button
            variant="soft"
            title="Send it again"
            isLoading={action.runningName === "resend"}
            onPress={resendLink}
          />
          <CancelLinkButton run={action.run} />
        </>
      }
    >
      <EmptyState
        icon="mail"
        title="Check your email"
        message={`We sent a link to ${request.email}. Open it on this phone. If it’s missing, look in your spam.`}
      />
    </AccountLayout>
  );
}
