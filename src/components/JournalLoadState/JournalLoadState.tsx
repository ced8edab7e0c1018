import type { ReactElement } from "react";

import { EmptyState } from "src/components/EmptyState/EmptyState";
import { LoadingState } from "src/components/LoadingState/LoadingState";
import { useAppDispatch } from "src/hooks/store";
import { useAsyncAction } from "src/hooks/useAsyncAction";
import { retryJournalLoad } from "src/redux/journal/journalThunks";

/** Takes the place of journal content that has not loaded. */
export function JournalLoadState(props: { loadStatus: "loading" | "failed" }): ReactElement {
  const dispatch = useAppDispatch();
  const retry = useAsyncAction(() => dispatch(retryJournalLoad()));

  return props.loadStatus === "loading" || retry.isRunning ? (
    <LoadingState message="Opening your journal…" />
  ) : (
    <EmptyState
      icon="alert"
      title="Your journal didn’t open"
      message="This phone’s storage couldn’t be read. Nothing you wrote has been changed."
      action={{ title: "Try again", onPress: retry.run }}
    />
  );
}
