import { createSelector } from "@reduxjs/toolkit";

import type { Thought, ThoughtType } from "contracts/content";
import { compareThoughts } from "contracts/library";
import {
  getThoughtsToCache,
  hasBody,
  hasPremiumBody,
  isInRange,
  type ListedThought,
  type ThoughtAvailability,
} from "src/domain/thoughts/thoughts";
import { selectAuthUser } from "src/redux/auth/authSlice";
import {
  selectHasPremium,
  selectIsEntitlementLoaded,
  selectIsFreeUser,
} from "src/redux/entitlement/entitlementSlice";
import type { RootState } from "src/redux/rootReducer";
import { rowSlices } from "src/redux/rows/rowSlices";
import type { FeedStatus } from "src/redux/thoughts/thoughtsSlice";

export const selectIsLibraryLoaded = (state: RootState): boolean =>
  state.thoughts.cacheStatus !== "loading" && selectIsEntitlementLoaded(state);

/** Changes whenever the server may respond to the same request differently. Null until loaded. */
export function selectAccessKey(state: RootState): string | null {
  return selectIsLibraryLoaded(state)
    ? JSON.stringify([selectAuthUser(state)?.uid, selectHasPremium(state)])
    : null;
}

export const selectFeedType = (state: RootState): ThoughtType | null => state.thoughts.feed.type;
export const selectFeedStatus = (state: RootState): FeedStatus => state.thoughts.feed.status;
export const selectHasNextPage = (state: RootState): boolean =>
  state.thoughts.feed.nextCursor !== null;

const selectSortedThoughts = createSelector(
  [(state: RootState) => state.thoughts.thoughtsById],
  (thoughtsById) => Object.values(thoughtsById).sort(compareThoughts),
);

export const selectHasPremiumBodies = createSelector([selectSortedThoughts], (thoughts) =>
  thoughts.some((thought) => hasPremiumBody(thought)),
);

/** Ends with the last page that the server sent. Without the server, it is the whole cache. */
export const selectFeedThoughts = createSelector(
  [selectSortedThoughts, selectFeedType, (state: RootState) => state.thoughts.feed.nextCursor],
  (thoughts, type, endCursor) =>
    thoughts.filter((thought) => isInRange(thought, { type, startCursor: null, endCursor })),
);

function selectListedThought({ thoughts }: RootState, id: string): ListedThought | undefined {
  // An id such as "constructor" would otherwise match a property of Object.prototype.
  return Object.hasOwn(thoughts.thoughtsById, id) ? thoughts.thoughtsById[id] : undefined;
}

export const selectThoughtTitle = (state: RootState, id: string): string | undefined =>
  (selectListedThought(state, id) ?? rowSlices.savedThoughts.selectById(state, id))?.title;

/** Returns the thought if the device holds its body and the user may read it. */
export function selectReadableThought(state: RootState, id: string): Thought | undefined {
  const thought = selectListedThought(state, id);
  return hasBody(thought) && (!thought.premium || selectHasPremium(state)) ? thought : undefined;
}

export function selectThoughtAvailability(state: RootState, id: string): ThoughtAvailability {
  if (selectReadableThought(state, id)) {
    return "available";
  }
  if (selectListedThought(state, id)) {
    return selectIsFreeUser(state) ? "locked" : "remote";
  }
  return state.thoughts.notFoundIds.includes(id) ? "notFound" : "remote";
}

/** Evicts nothing until the saved thoughts are known. */
export function selectThoughtsToCache(state: RootState): ListedThought[] {
  const thoughts = selectSortedThoughts(state);
  const savedIds = new Set(rowSlices.savedThoughts.selectAll(state).map(({ id }) => id));
  return rowSlices.savedThoughts.selectLoadStatus(state) === "loaded"
    ? getThoughtsToCache(thoughts, savedIds)
    : thoughts;
}
