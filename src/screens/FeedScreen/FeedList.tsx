import { type ReactElement, useCallback, useEffect, useRef, useState } from "react";
import { FlatList, RefreshControl, type ViewToken } from "react-native";

import { Banner } from "src/components/Banner/Banner";
import { screenContentStyle } from "src/components/Screen/Screen.styles";
import type { ListedThought } from "src/domain/thoughts/thoughts";
import { useAppDispatch, useAppSelector } from "src/hooks/store";
import { useAsyncAction } from "src/hooks/useAsyncAction";
import { selectIsOnline, selectToday } from "src/redux/device/deviceSlice";
import { loadNextPage, refreshFeed } from "src/redux/thoughts/feedThunks";
import {
  selectAccessKey,
  selectFeedStatus,
  selectFeedThoughts,
} from "src/redux/thoughts/thoughtSelectors";
import { EmptyFeed } from "src/screens/FeedScreen/EmptyFeed";
import { FeedFooter } from "src/screens/FeedScreen/FeedFooter";
import { ThoughtCard } from "src/screens/FeedScreen/ThoughtCard";
import { useAppTheme } from "src/style/themes";

export function FeedList({ onOpen }: { onOpen: (thoughtId: string) => void }): ReactElement {
  const { colors } = useAppTheme();
  const dispatch = useAppDispatch();
  const thoughts = useAppSelector(selectFeedThoughts);
  const status = useAppSelector(selectFeedStatus);
  const isOnline = useAppSelector(selectIsOnline);
  const accessKey = useAppSelector(selectAccessKey);
  const today = useAppSelector(selectToday);
  const lastVisibleThoughtRef = useRef<ListedThought>(undefined);

  const refreshList = useCallback(
    () => dispatch(refreshFeed(() => lastVisibleThoughtRef.current)),
    [dispatch],
  );
  const manualRefresh = useAsyncAction(refreshList);
  useEffect(() => void refreshList(), [refreshList, accessKey, isOnline, today]);

  // FlatList reports its end once per length, and may do so while a refresh is still running.
  const [countAtEndReached, setCountAtEndReached] = useState<number>();
  const needsNextPage = status === "idle" && countAtEndReached === thoughts.length;
  useEffect(() => {
    if (needsNextPage) {
      void dispatch(loadNextPage());
    }
  }, [dispatch, needsNextPage, countAtEndReached]);

  const trackVisibleThoughts = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<ListedThought>[] }) => {
      lastVisibleThoughtRef.current = viewableItems.at(-1)?.item;
    },
    [],
  );

  const isRefreshErrorVisible = status === "refreshFailed" && thoughts.length > 0;
  return (
    <FlatList
      aria-label="Latest thoughts"
      data={thoughts}
      renderItem={({ item }) => <ThoughtCard summary={item} onOpen={onOpen} />}
      contentContainerStyle={screenContentStyle}
      windowSize={7}
      onViewableItemsChanged={trackVisibleThoughts}
      onEndReached={() => setCountAtEndReached(thoughts.length)}
      refreshControl={
        <RefreshControl
          refreshing={manualRefresh.isRunning}
          onRefresh={manualRefresh.run}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.card}
        />
      }
      ListHeaderComponent={
        isRefreshErrorVisible ? (
          <Banner
            message="The library can’t be reached."
            action={{ title: "Retry", onPress: manualRefresh.run }}
          />
        ) : null
      }
      ListEmptyComponent={<EmptyFeed onRetry={manualRefresh.run} />}
      ListFooterComponent={thoughts.length > 0 ? <FeedFooter /> : null}
    />
  );
}
