import { type ReactElement, useState } from "react";
import { FlatList, View } from "react-native";

import { ChipGroup } from "src/components/ChipGroup/ChipGroup";
import type { Option } from "src/components/Option";
import { screenContentStyle } from "src/components/Screen/Screen.styles";
import { useAppSelector } from "src/hooks/store";
import { useOpenThought } from "src/hooks/useOpenThought";
import { useStyles } from "src/hooks/useStyles";
import {
  type SavedItem,
  selectSavedItems,
  selectSavedItemsLoadStatus,
} from "src/redux/thoughts/savedSelectors";
import { EmptySavedItems } from "src/screens/FeedScreen/EmptySavedItems";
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
