import type { ReactElement } from "react";

import { EmptyState } from "src/components/EmptyState/EmptyState";
import { LoadingState } from "src/components/LoadingState/LoadingState";
import { RetryState } from "src/components/RetryState/RetryState";
import { useAppDispatch, useAppSelector } from "src/hooks/store";
import { loadDeferredTables } from "src/redux/rows/loadRows";
import { type SavedItem, selectSavedItemsLoadStatus } from "src/redux/thoughts/savedSelectors";

interface Props {
  filter: SavedItem["type"] | null;
  onBrowse: () => void;
}

export function EmptySavedItems({ filter, onBrowse }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectSavedItemsLoadStatus);

  if (status === "loading") {
    return <LoadingState message="Loading what you saved…" />;
  }
  if (status === "failed") {
    return (
      <RetryState
        icon="alert-circle-outline"
        title="What you saved couldn’t be loaded"
        message="Nothing has been lost."
        onRetry={() => void dispatch(loadDeferredTables())}
      />
    );
  }
  return filter === "verse" ? (
    <EmptyState icon="bookmark-outline" title="Tap Save on today’s verse." />
  ) : (
    <EmptyState
      icon="bookmark-outline"
      title="Tap the bookmark on any thought."
      action={{ title: "Browse thoughts", onPress: onBrowse }}
    />
  );
}
