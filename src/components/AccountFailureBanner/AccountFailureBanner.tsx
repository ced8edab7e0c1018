import type { ReactElement } from "react";

import { Banner } from "src/components/Banner/Banner";
import type { AccountErrorCode } from "src/redux/account/accountErrors";

const DEFAULT_MESSAGE = "Something went wrong. Please try again.";

const TRANSIENT_ERROR_MESSAGES: Partial<Record<AccountErrorCode, string>> = {
  timeout: "This is taking longer than it should. Check your connection and try again.",
  unreachable: "Doorpost couldn’t connect. Check your connection and try again.",
  "too-many-requests": "That was a lot of tries. Wait a few minutes, then try again.",
};

/** A retry would fail in the same way. */
const PERMANENT_ERROR_MESSAGES: Partial<Record<AccountErrorCode, string>> = {
  "invalid-email": "That address wasn’t accepted. Check it for typos.",
  "invalid-link": "That link has expired or was already used. Ask for a new one.",
  "provider-conflict": "This address already has an account. Use an email link to sign in to it.",
  "user-mismatch": "That is a different account. Use the one you’re signed in with.",
  "user-disabled": "This account has been disabled. Everything on this phone still works.",
};

interface Props {
  errorCode: AccountErrorCode;
  onRetry: () => void;
}

export function AccountFailureBanner({ errorCode, onRetry }: Props): ReactElement {
  const permanentErrorMessage = PERMANENT_ERROR_MESSAGES[errorCode];
  return permanentErrorMessage ? (
    <Banner tone="error" message={permanentErrorMessage} />
  ) : (
    <Banner
      tone="error"
      message={TRANSIENT_ERROR_MESSAGES[errorCode] ?? DEFAULT_MESSAGE}
      action={{ title: "Retry", onPress: onRetry }}
    />
  );
}
