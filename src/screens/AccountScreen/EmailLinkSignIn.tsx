import { type ReactElement, useState } from "react";

import { Button } from "src/components/Button/Button";
import { EmptyState } from "src/components/EmptyState/EmptyState";
import { useAppDispatch } from "src/hooks/store";
import { useAccountAction } from "src/hooks/useAccountAction";
import { useReceivedLink } from "src/hooks/useReceivedLink";
import { linkDiscarded, type ReceivedLink } from "src/redux/account/accountSlice";
import { signInWithEmailLink } from "src/redux/account/signIn";
import { AccountLayout } from "src/screens/AccountScreen/AccountLayout";
import { AccountSummary } from "src/screens/AccountScreen/AccountSummary";
import { EmailForm } from "src/screens/AccountScreen/EmailForm";
import { ExpiredLink } from "src/screens/AccountScreen/ExpiredLink";
import { SyncDisclosure } from "src/screens/AccountScreen/SyncDisclosure";

export function EmailLinkSignIn({ link }: { link: ReceivedLink }): ReactElement {
  const dispatch = useAppDispatch();
  const action = useAccountAction<"signIn">();
  const [typedEmail, setTypedEmail] = useState<string | null>(null);
  const isSigningIn = action.runningName !== null;
  const isWrongAddress = action.errorCode === "invalid-email";
  const storedEmail = typedEmail === null && !isWrongAddress ? link.email : null;

  function signInAs(email: string): void {
    action.run("signIn", signInWithEmailLink(email, link.url));
  }

  useReceivedLink(link, () => {
    if (storedEmail !== null) {
      signInAs(storedEmail);
    }
  });

  const cancelButton = (
    <Button variant="quiet" size="small" title="Cancel" onPress={() => dispatch(linkDiscarded())} />
  );

  const submittedEmail = typedEmail ?? link.email;
  if (action.errorCode === "invalid-link" && submittedEmail !== null) {
    return <ExpiredLink email={submittedEmail} />;
  }
  if (storedEmail === null) {
    return (
      <AccountLayout action={isWrongAddress ? undefined : action}>
        <AccountSummary
          icon="mail-open"
          title="Confirm your address"
          message="For your safety, enter the email address that received this link."
        />
        <EmailForm
          submitTitle="Sign in"
          isSubmitting={isSigningIn}
          submitError={isWrongAddress ? "This link was sent to a different address." : undefined}
          onEdit={(text) => {
            setTypedEmail(text);
            action.clearError();
          }}
          onSubmit={(email) => {
            setTypedEmail(email);
            signInAs(email);
          }}
        />
        {cancelButton}
        <SyncDisclosure />
      </AccountLayout>
    );
  }
  return (
    <AccountLayout
      action={action}
      buttons={
        <>
          {action.errorCode === null && (
            <Button
              title={isSigningIn ? "Signing in…" : "Finish signing in"}
              isLoading={isSigningIn}
              onPress={() => signInAs(storedEmail)}
            />
          )}
          {!isSigningIn && cancelButton}
        </>
      }
    >
      <EmptyState icon="mail-open" title="Almost there" message={`Signing in as ${storedEmail}`} />
    </AccountLayout>
  );
}
