import { createSelector } from "@reduxjs/toolkit";

import type { Verse } from "contracts/content";
import type { SavedThought } from "contracts/rows";
import { findVerse } from "src/domain/verses";
import type { RootState } from "src/redux/rootReducer";
import { combineLoadStatuses, type LoadStatus } from "src/redux/rows/loadStatus";
import { rowSlices } from "src/redux/rows/rowSlices";
import { selectTranslation } from "src/redux/settings/settingsSlice";
import { selectIsLibraryLoaded } from "src/redux/thoughts/thoughtSelectors";

export type SavedItem = SavedThought | { type: "verse"; id: string; savedAt: number; verse: Verse };

function compareSavedItems(first: SavedItem, second: SavedItem): number {
  return second.savedAt - first.savedAt;
}

const selectSavedVerseItems = createSelector(
  [rowSlices.savedVerses.selectAll, selectTranslation],
  (savedVerses, translation) =>
    savedVerses.flatMap(({ id, savedAt }): SavedItem[] => {
      const verse = findVerse(id, translation);
      return verse ? [{ type: "verse", id, savedAt, verse }] : [];
    }),
);

/** The saved thoughts and verses, most recently saved first. */
export const selectSavedItems = createSelector(
  [rowSlices.savedThoughts.selectAll, selectSavedVerseItems],
  (savedThoughts, verseItems) => [...savedThoughts, ...verseItems].sort(compareSavedItems),
);

export const selectLatestSavedThought = createSelector(
  [rowSlices.savedThoughts.selectAll],
  (savedThoughts) => [...savedThoughts].sort(compareSavedItems).at(0),
);

export function selectSavedItemsLoadStatus(state: RootState): LoadStatus {
  return combineLoadStatuses([
    rowSlices.savedThoughts.selectLoadStatus(state),
    rowSlices.savedVerses.selectLoadStatus(state),
    selectIsLibraryLoaded(state) ? "loaded" : "loading",
  ]);
}
