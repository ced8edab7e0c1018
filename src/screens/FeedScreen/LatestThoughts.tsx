import type { ReactElement } from "react";
import { View } from "react-native";

import { ChipGroup } from "src/components/ChipGroup/ChipGroup";
import { LoadingState } from "src/components/LoadingState/LoadingState";
import { useAppDispatch, useAppSelector } from "src/hooks/store";
import { useOpenThought } from "src/hooks/useOpenThought";
import { useStyles } from "src/hooks/useStyles";
import { selectFeedType, selectIsLibraryLoaded } from "src/redux/thoughts/thoughtSelectors";
import { feedTypeChanged } from "src/redux/thoughts/thoughtsSlice";
import { FeedList } from "src/screens/FeedScreen/FeedList";
import { createStyles } from "src/screens/FeedScreen/FeedScreen.styles";
import { ALL_TYPES_OPTION, THOUGHT_TYPE_OPTIONS } from "src/screens/FeedScreen/typeOptions";

const FILTER_OPTIONS = [ALL_TYPES_OPTION, ...THOUGHT_TYPE_OPTIONS];

export function LatestThoughts(): ReactElement {
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const type = useAppSelector(selectFeedType);
  const isLoaded = useAppSelector(selectIsLibraryLoaded);
  // Not in FeedList, which unmounts while a signed-out purchase changes the uid.
  const openThought = useOpenThought();

  return (
    <>
      <View style={styles.filter}>
        <ChipGroup
          label="Type"
          options={FILTER_OPTIONS}
          value={type}
          onChange={(nextType) => dispatch(feedTypeChanged(nextType))}
        />
      </View>
      {/* The key makes each filter start at the top and request its own first page. */}
      {isLoaded ? (
        <FeedList key={type} onOpen={openThought} />
      ) : (
        <LoadingState message="Loading thoughts…" />
      )}
    </>
  );
}
