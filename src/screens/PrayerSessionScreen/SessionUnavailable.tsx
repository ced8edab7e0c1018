import type { ReactElement } from "react";

import { LoadingState } from "src/components/LoadingState/LoadingState";
import { RetryState } from "src/components/RetryState/RetryState";
import { Screen } from "src/components/Screen/Screen";
import { ScreenHeader } from "src/components/ScreenHeader/ScreenHeader";
import { useAppDispatch, useAppSelector } from "src/hooks/store";
import { selectLatestSessionRefresh } from "src/redux/prayer/publishedSessionsSlice";
import { refreshPublishedSessions } from "src/redux/prayer/publishedSessionThunks";

export function SessionUnavailable({ onBack }: { onBack: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const isLoading = useAppSelector(
    (state) => selectLatestSessionRefresh(state)?.status === "loading",
  );

  return (
    <Screen header={<ScreenHeader onBack={onBack} />}>
      {isLoading ? (
        <LoadingState message="Getting this session…" />
      ) : (
        <RetryState
          icon="cloud-download-outline"
          title="This session isn’t on your phone"
          message="Connect to the internet to get it, or choose another."
          onRetry={() => void dispatch(refreshPublishedSessions())}
        />
      )}
    </Screen>
  );
}
