import { createSelector } from "@reduxjs/toolkit";

import { groupTimeline } from "src/domain/journal/timeline";
import { selectTimeZone } from "src/redux/device/deviceSlice";
import { selectDraftsLoadStatus } from "src/redux/journal/journalDraftsSlice";
import type { RootState } from "src/redux/rootReducer";
import { combineLoadStatuses, type LoadStatus } from "src/redux/rows/loadStatus";
import { rowSlices } from "src/redux/rows/rowSlices";

const { journalEntries, prayerLogs } = rowSlices;

export const selectEntriesLoadStatus = (state: RootState): LoadStatus =>
  combineLoadStatuses([journalEntries.selectLoadStatus(state), selectDraftsLoadStatus(state)]);

export const selectTimelineLoadStatus = (state: RootState): LoadStatus =>
  combineLoadStatuses([journalEntries.selectLoadStatus(state), prayerLogs.selectLoadStatus(state)]);

/** Newest first. A conflict copy has the `createdAt` of its original, and follows it. */
export const selectSortedEntries = createSelector([journalEntries.selectAll], (entries) =>
  [...entries].sort(
    (first, second) =>
      second.createdAt - first.createdAt ||
      Number(first.conflictOfId !== null) - Number(second.conflictOfId !== null),
  ),
);

export const selectTimelineMonths = createSelector(
  [selectSortedEntries, prayerLogs.selectAll, selectTimeZone],
  groupTimeline,
);
