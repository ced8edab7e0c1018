import { type ReactElement, useState } from "react";

import { AccountFailureBanner } from "src/components/AccountFailureBanner/AccountFailureBanner";
import { Button } from "src/components/Button/Button";
import { EmptyState } from "src/components/EmptyState/EmptyState";
import { GoogleSignInButton } from "src/components/GoogleSignInButton/GoogleSignInButton";
import { LoadingState } from "src/components/LoadingState/LoadingState";
import { useAccountAction } from "src/hooks/useAccountAction";
import { useReceivedLink } from "src/hooks/useReceivedLink";
import type { ReceivedLink } from "src/redux/account/accountSlice";
import { reauthenticate } from "src/redux/account/deleteAccount";
import { sendEmailLink } from "src/redux/account/emailLinks";
import type { AppThunk } from "src/redux/storeTypes";
import { DeleteAccountLayout } from "src/screens/DeleteAccountScreen/DeleteAccountLayout";
import type { AuthUser, SignInCredential } from "src/services/auth/AuthClient";
import type { IdentityProviders } from "src/services/identityProviders/IdentityProviders";

interface Props {
  user: AuthUser;
  link: ReceivedLink | null;
  onSuccess: () => void;
}

/** Has no Apple button, because `deleteAccount` itself shows Apple's sheet. */
export function Reauthentication({
  user: { email, providers },
  link,
  onSuccess,
}: Props): ReactElement {
  const action = useAccountAction<"sendLink" | "verify">();
  const [hasSentLink, setHasSentLink] = useState(false);

  function verifyCredential(
    requestCredential: (providers: IdentityProviders) => Promise<SignInCredential | null>,
  ): void {
    action.run("verify", async (dispatch, _getState, { identityProviders }) => {
      const credential = await requestCredential(identityProviders);
      if (credential) {
        await dispatch(reauthenticate(credential));
        onSuccess();
      }
    });
  }

  function sendLink(address: string): AppThunk {
    return async (dispatch) => {
      await dispatch(sendEmailLink({ email: address, purpose: "reauthentication" }));
      setHasSentLink(true);
    };
  }

  useReceivedLink(link, ({ url }) => {
    if (email !== null) {
      verifyCredential(() => Promise.resolve({ provider: "email", email, link: url }));
    }
  });

  if (action.runningName === "verify") {
    return (
      <DeleteAccountLayout footer={null}>
        <LoadingState message="Confirming it’s you…" />
      </DeleteAccountLayout>
    );
  }
  // The address is the user's own, so "invalid-email" means that the link was sent to another one.
  const errorCode = action.errorCode === "invalid-email" ? "user-mismatch" : action.errorCode;
  return (
    <DeleteAccountLayout
      footer={
        <>
          {errorCode && <AccountFailureBanner errorCode={errorCode} onRetry={action.retry} />}
          {providers.includes("google") && (
            <GoogleSignInButton
              onPress={() =>
                verifyCredential((identityProviders) => identityProviders.requestGoogleCredential())
              }
            />
          )}
          {email !== null && (
            <Button
              variant={hasSentLink ? "soft" : "filled"}
              title={hasSentLink ? "Send it again" : "Email me a link"}
              isLoading={action.runningName === "sendLink"}
              onPress={() => action.run("sendLink", sendLink(email))}
            />
          )}
        </>
      }
    >
      {hasSentLink ? (
        <EmptyState
          icon="mail"
          title="Check your email"
          message="Open the link on this phone. Nothing is deleted until you confirm here."
        />
      ) : (
        <EmptyState
          icon="key"
          title="Confirm it’s you"
          message="It has been a while since you signed in. Sign in once more, then you can delete your account."
        />
      )}
    </DeleteAccountLayout>
  );
}
