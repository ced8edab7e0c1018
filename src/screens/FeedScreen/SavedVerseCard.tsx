import type { ReactElement } from "react";

import type { Verse } from "contracts/content";
import { formatCitation, getSavedVerseId } from "src/domain/verses";
import { useAppDispatch } from "src/hooks/store";
import { toggleSavedVerse } from "src/redux/verses/verseThunks";
import { BookmarkedCard } from "src/screens/FeedScreen/BookmarkedCard";
import { QuoteCard } from "src/screens/FeedScreen/QuoteCard";
import { sceneTheme } from "src/style/themes";

export function SavedVerseCard({ verse }: { verse: Verse }): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <BookmarkedCard
      title={verse.reference}
      isSaved
      onToggle={() => dispatch(toggleSavedVerse(getSavedVerseId(verse)))}
      theme={sceneTheme}
    >
      <QuoteCard caption="Verse" text={verse.text} source={formatCitation(verse)} />
    </BookmarkedCard>
  );
}
