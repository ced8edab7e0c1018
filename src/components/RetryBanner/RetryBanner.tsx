import type { ReactElement } from "react";

import { Banner } from "src/components/Banner/Banner";
import type { AsyncAction } from "src/hooks/useAsyncAction";

interface Props {
  action: AsyncAction<[]>;
  message: string;
}

/** Renders nothing unless the latest run of `action` has failed. */
export function RetryBanner({ action, message }: Props): ReactElement | null {
  return action.hasFailed ? (
    <Banner tone="error" message={message} action={{ title: "Retry", onPress: action.run }} />
  ) : null;
}
