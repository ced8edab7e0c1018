import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import type { SavedThought } from "contracts/rows";
import { AppText } from "src/components/AppText/AppText";
import { Card } from "src/components/Card/Card";
import { formatThoughtCaption } from "src/domain/thoughts/thoughtTexts";
import { useAppSelector } from "src/hooks/store";
import { useOpenThought } from "src/hooks/useOpenThought";
import { rowSlices } from "src/redux/rows/rowSlices";
import { selectLatestSavedThought } from "src/redux/thoughts/savedSelectors";
import { selectReadableThought } from "src/redux/thoughts/thoughtSelectors";

function SavedThoughtCard({ savedThought }: { savedThought: SavedThought }): ReactElement {
  const openThought = useOpenThought();
  const summary = useAppSelector(
    (state) => selectReadableThought(state, savedThought.id) ?? savedThought,
  );

  return (
    <Card onPress={() => openThought(summary.id)}>
      <AppText variant="sectionTitle">{summary.title}</AppText>
      <AppText variant="secondary" color="textSecondary">
        {formatThoughtCaption(summary)}
      </AppText>
    </Card>
  );
}

export function LatestSavedThought(): ReactElement | null {
  const navigation = useNavigation();
  const loadStatus = useAppSelector(rowSlices.savedThoughts.selectLoadStatus);
  const savedThought = useAppSelector(selectLatestSavedThought);

  if (loadStatus !== "loaded") {
    return null;
  }
  return (
    <>
      <AppText role="heading" variant="sectionTitle">
        Latest saved thought
      </AppText>
      {savedThought ? (
        <SavedThoughtCard savedThought={savedThought} />
      ) : (
        <Card onPress={() => navigation.navigate("Tabs", { screen: "Feed" })}>
          <AppText color="textSecondary">
            Bookmark a thought, and it will wait for you here.
          </AppText>
          <AppText variant="label" color="accent">
            Open the feed
          </AppText>
        </Card>
      )}
    </>
  );
}
