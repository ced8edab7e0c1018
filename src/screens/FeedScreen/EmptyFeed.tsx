import type { ReactElement } from "react";

import { EmptyState } from "src/components/EmptyState/EmptyState";
import { LoadingState } from "src/components/LoadingState/LoadingState";
import { RetryState } from "src/components/RetryState/RetryState";
import { useAppSelector } from "src/hooks/store";
import { selectIsOnline } from "src/redux/device/deviceSlice";
import { selectFeedStatus } from "src/redux/thoughts/thoughtSelectors";

export function EmptyFeed({ onRetry }: { onRetry: () => void }): ReactElement {
  const status = useAppSelector(selectFeedStatus);
  const isOnline = useAppSelector(selectIsOnline);

  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="None on this phone yet"
        message="They’ll load when you’re back online."
      />
    );
  }
  if (status === "refreshing") {
    return <LoadingState message="Loading thoughts…" />;
  }
  return status === "refreshFailed" ? (
    <RetryState
      icon="cloud-offline-outline"
      title="The library can’t be reached"
      message="Check your connection and try again."
      onRetry={onRetry}
    />
  ) : (
    <EmptyState
      icon="book-outline"
      title="Nothing here yet"
      message="New thoughts appear as they’re published."
      action={{ title: "Check again", onPress: onRetry }}
    />
  );
}
