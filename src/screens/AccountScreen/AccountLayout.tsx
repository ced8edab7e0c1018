import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";

import { AccountFailureBanner } from "src/components/AccountFailureBanner/AccountFailureBanner";
import { Banner } from "src/components/Banner/Banner";
import { Screen } from "src/components/Screen/Screen";
import { ScreenHeader } from "src/components/ScreenHeader/ScreenHeader";
import { useAppDispatch, useAppSelector } from "src/hooks/store";
import type { AccountErrorCode } from "src/redux/account/accountErrors";
import {
  type AccountNotice,
  noticeChanged,
  selectAccountNotice,
} from "src/redux/account/accountSlice";

const NOTICE_MESSAGES: Record<AccountNotice, string> = {
  alreadySignedIn:
    "You’re already signed in, so the link wasn’t used. To change accounts, sign out and open it again.",
  accountDeleted: "Your account has been deleted. What you wrote is still on this phone.",
  accountDeletedAndErased: "Your account has been deleted, and this phone’s data erased.",
  eraseFailed:
    "Your account has been deleted, but this phone’s data couldn’t be erased. You can erase it in Settings.",
  sessionEnded:
    "You’ve been signed out, so syncing has stopped. What you wrote is still on this phone. Sign in to sync again.",
};

interface Props {
  action?: { errorCode: AccountErrorCode | null; retry: () => void };
  buttons?: ReactNode;
  children: ReactNode;
}

/** Puts the error of `action` in the footer, where the keyboard and scrolling cannot hide it. */
export function AccountLayout({ action, buttons, children }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const notice = useAppSelector(selectAccountNotice);
  const failureBanner = action?.errorCode && (
    <AccountFailureBanner errorCode={action.errorCode} onRetry={action.retry} />
  );

  return (
    <Screen
      header={<ScreenHeader title="Account" onBack={() => navigation.goBack()} />}
      footer={
        (failureBanner ?? buttons) && (
          <>
            {failureBanner}
            {buttons}
          </>
        )
      }
    >
      {notice && (
        <Banner
          message={NOTICE_MESSAGES[notice]}
          action={{ title: "OK", onPress: () => dispatch(noticeChanged(null)) }}
        />
      )}
      {children}
    </Screen>
  );
}
