import type { ReactElement } from "react";

import { LoadingState } from "src/components/LoadingState/LoadingState";
import { RetryState } from "src/components/RetryState/RetryState";
import { useAppDispatch } from "src/hooks/store";
import { useAsyncAction } from "src/hooks/useAsyncAction";
import { retryJournalLoad } from "src/redux/journal/journalThunks";

/** Replaces journal content that has not loaded. */
export function JournalLoadState(props: { loadStatus: "loading" | "failed" }): ReactElement {
  const dispatch = useAppDispatch();
  const retry = useAsyncAction(() => dispatch(retryJournalLoad()));

  return props.loadStatus === "loading" || retry.isRunning ? (
    <LoadingState message="Opening your journal…" />
  ) : (
    <RetryState
      icon="alert"
      title="Your journal didn’t open"
      message="This phone’s storage couldn’t be read. Nothing you wrote has been changed."
      onRetry={retry.run}
    />
  );
}
