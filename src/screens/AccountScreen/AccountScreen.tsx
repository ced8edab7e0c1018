import { type ReactElement, useEffect } from "react";

import { LoadingState } from "src/components/LoadingState/LoadingState";
import { useAppDispatch, useAppSelector } from "src/hooks/store";
import type { RootScreenProps } from "src/navigation/routes";
import {
  linkDiscarded,
  noticeChanged,
  selectLinkRequest,
  selectReceivedLink,
} from "src/redux/account/accountSlice";
import { selectIsAuthRestored, selectSignedInUser } from "src/redux/auth/authSlice";
import { AccountDetails } from "src/screens/AccountScreen/AccountDetails";
import { AccountLayout } from "src/screens/AccountScreen/AccountLayout";
import { CheckEmail } from "src/screens/AccountScreen/CheckEmail";
import { EmailLinkSignIn } from "src/screens/AccountScreen/EmailLinkSignIn";
import { SignInOptions } from "src/screens/AccountScreen/SignInOptions";

export function AccountScreen({ navigation }: RootScreenProps<"Account">): ReactElement {
  const dispatch = useAppDispatch();
  const isAuthRestored = useAppSelector(selectIsAuthRestored);
  const user = useAppSelector(selectSignedInUser);
  const link = useAppSelector(selectReceivedLink);
  const linkRequest = useAppSelector(selectLinkRequest);

  useEffect(
    () =>
      navigation.addListener("beforeRemove", () => {
        dispatch(linkDiscarded());
        dispatch(noticeChanged(null));
      }),
    [dispatch, navigation],
  );

  if (!isAuthRestored) {
    return (
      <AccountLayout>
        <LoadingState message="Checking your account…" />
      </AccountLayout>
    );
  }
  if (user) {
    return <AccountDetails user={user} />;
  }
  if (link?.purpose === "signIn") {
    return <EmailLinkSignIn key={link.url} link={link} />;
  }
  return linkRequest?.purpose === "signIn" ? (
    <CheckEmail request={linkRequest} />
  ) : (
    <SignInOptions />
  );
}
