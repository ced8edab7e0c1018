import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { Card } from "src/components/Card/Card";
import { Icon } from "src/components/Icon/Icon";
import type { ThoughtAvailability } from "src/domain/thoughts/thoughts";
import { formatThoughtCaption, getThoughtExcerpt } from "src/domain/thoughts/thoughtTexts";
import { useAppDispatch, useAppSelector } from "src/hooks/store";
import { useStyles } from "src/hooks/useStyles";
import { rowSlices } from "src/redux/rows/rowSlices";
import {
  selectReadableThought,
  selectThoughtAvailability,
} from "src/redux/thoughts/thoughtSelectors";
import { type ThoughtSummary, toggleSavedThought } from "src/redux/thoughts/thoughtThunks";
import { BookmarkedCard } from "src/screens/FeedScreen/BookmarkedCard";
import { createStyles } from "src/screens/FeedScreen/FeedScreen.styles";
import { QuoteCard } from "src/screens/FeedScreen/QuoteCard";
import { sceneTheme } from "src/style/themes";

const MISSING_BODY_NOTES: Partial<Record<ThoughtAvailability, string>> = {
  locked: "In the full library",
  remote: "Not on this phone yet",
  notFound: "No longer in the library",
};

interface Props {
  summary: ThoughtSummary;
  onOpen: (thoughtId: string) => void;
}

export const ThoughtCard = memo(function ThoughtCard({ summary, onOpen }: Props): ReactElement {
  const { id } = summary;
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const thought = useAppSelector((state) => selectReadableThought(state, id));
  const availability = useAppSelector((state) => selectThoughtAvailability(state, id));
  const isSaved = useAppSelector(
    (state) => rowSlices.savedThoughts.selectById(state, id) !== undefined,
  );

  const { title } = thought ?? summary;
  const caption = formatThoughtCaption(thought ?? summary);
  const bookmarkProps = { title, isSaved, onToggle: () => dispatch(toggleSavedThought(summary)) };

  if (thought?.type === "quote") {
    return (
      <BookmarkedCard {...bookmarkProps} theme={sceneTheme}>
        <QuoteCard
          caption={caption}
          text={thought.body}
          source={thought.source}
          onPress={() => onOpen(id)}
        />
      </BookmarkedCard>
    );
  }

  const isLocked = availability === "locked";
  const card = (
    <Card
      aria-label={`${title}, ${caption}${isLocked ? ", locked" : ""}`}
      onPress={() => onOpen(id)}
      style={styles.card}
    >
      <AppText variant="caption" color="accent" style={styles.caption}>
        {caption}
      </AppText>
      <AppText variant="sectionTitle">{title}</AppText>
      <AppText variant="secondary" color="textSecondary" numberOfLines={3}>
        {thought ? getThoughtExcerpt(thought) : MISSING_BODY_NOTES[availability]}
      </AppText>
      {isLocked && !isSaved && (
        <View style={[styles.corner, styles.lock]}>
          <Icon name="lock-closed" color="accent" />
        </View>
      )}
    </Card>
  );
  return isLocked && !isSaved ? card : <BookmarkedCard {...bookmarkProps}>{card}</BookmarkedCard>;
});
