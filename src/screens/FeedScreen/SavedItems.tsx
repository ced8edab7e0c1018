import { type ReactElement, useState } from "react";
import { FlatList, View } from "react-native";

import { ChipGroup } from "src/components/ChipGroup/ChipGroup";
import { EmptyState } from "src/components/EmptyState/EmptyState";
import { LoadingState } from "src/components/LoadingState/LoadingState";
import type { Option } from "src/components/Option";
import { RetryState } from "src/components/RetryState/RetryState";
import { screenContentStyle } from "src/components/Screen/Screen.styles";
import { useAppDispatch, useAppSelector } from "src/hooks/store";
import { useOpenThought } from "src/hooks/useOpenThought";
import { useStyles } from "src/hooks/useStyles";
import { loadDeferredTables } from "src/redux/rows/loadRows";
import {
  type SavedItem,
  selectSavedItems,
  selectSavedItemsLoadStatus,
} from "src/redux/thoughts/savedSelectors";
import { createStyles } from "src/screens/FeedScreen/FeedScreen.styles";
import { SavedVerseCard } from "src/screens/FeedScreen/SavedVerseCard";
import { ThoughtCard } from "src/screens/FeedScreen/ThoughtCard";
import { ALL_TYPES_OPTION, THOUGHT_TYPE_OPTIONS } from "src/screens/FeedScreen/typeOptions";

type Filter = SavedItem["type"] | null;

const FILTER_OPTIONS: Option<Filter>[] = [
  ALL_TYPES_OPTION,
  { value: "verse", label: "Verses" },
  ...THOUGHT_TYPE_OPTIONS,
];

interface Props {
  onBrowse: () => void;
}

function EmptySavedItems({ filter, onBrowse }: Props & { filter: Filter }): ReactElement {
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

export function SavedItems({ onBrowse }: Props): ReactElement {
  const styles = useStyles(createStyles);
  const openThought = useOpenThought();
  const items = useAppSelector(selectSavedItems);
  const isLoaded = useAppSelector((state) => selectSavedItemsLoadStatus(state) === "loaded");
  const [filter, setFilter] = useState<Filter>(null);

  return (
    <>
      <View style={styles.filter}>
        <ChipGroup label="Type" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
      </View>
      <FlatList
        key={filter}
        aria-label="Saved thoughts and verses"
        data={isLoaded ? items.filter(({ type }) => filter === null || type === filter) : []}
        keyExtractor={({ type, id }) => `${type}:${id}`}
        renderItem={({ item }) =>
          item.type === "verse" ? (
            <SavedVerseCard verse={item.verse} />
          ) : (
            <ThoughtCard summary={item} onOpen={openThought} />
          )
        }
        contentContainerStyle={screenContentStyle}
        windowSize={7}
        ListEmptyComponent={<EmptySavedItems filter={filter} onBrowse={onBrowse} />}
      />
    </>
  );
}
