import { nanoid } from "@reduxjs/toolkit";

import { compareThoughts, type ThoughtCursor } from "contracts/library";
import type { ListedThought } from "src/domain/thoughts/thoughts";
import { selectIsOnline } from "src/redux/device/deviceSlice";
import type { AppThunk } from "src/redux/storeTypes";
import { selectAccessKey } from "src/redux/thoughts/thoughtSelectors";
import { feedRequested, feedRequestFailed, rangeReceived } from "src/redux/thoughts/thoughtsSlice";
import { logUnexpectedError } from "src/services/logger/logUnexpectedError";

/** Requests one page after `startCursor`, and further pages while `needsPageAfter` is true. */
function loadRange(
  startCursor: ThoughtCursor | null,
  needsPageAfter: (cursor: ThoughtCursor) => boolean,
): AppThunk {
  return async (dispatch, getState, { backendClient, logger }) => {
    const accessKey = selectAccessKey(getState());
    if (accessKey === null || !selectIsOnline(getState())) {
      return;
    }
    const { type } = getState().thoughts.feed;
    const requestId = nanoid();
    const isCurrent = (): boolean =>
      getState().thoughts.feed.requestId === requestId && selectAccessKey(getState()) === accessKey;
    dispatch(feedRequested({ requestId, status: startCursor ? "loadingPage" : "refreshing" }));

    const thoughts: ListedThought[] = [];
    let endCursor = startCursor;
    try {
      do {
        const page = await backendClient.call("listThoughts", { cursor: endCursor, type });
        thoughts.push(...page.thoughts, ...page.lockedThoughts);
        endCursor = page.nextCursor;
      } while (endCursor && isCurrent() && needsPageAfter(endCursor));
    } catch (error) {
      logUnexpectedError(logger, error);
      if (isCurrent()) {
        dispatch(feedRequestFailed());
      }
      return;
    }
    if (isCurrent()) {
      dispatch(rangeReceived({ range: { type, startCursor, endCursor }, thoughts }));
    }
  };
}

/** Reloads from the newest thought through the last one on screen, so the list keeps its offset. */
export function refreshFeed(getLastVisibleThought: () => ThoughtCursor | undefined): AppThunk {
  return loadRange(
    null,
    (cursor) => compareThoughts(cursor, getLastVisibleThought() ?? cursor) < 0,
  );
}

export function loadNextPage(): AppThunk {
  return async (dispatch, getState) => {
    const { status, nextCursor } = getState().thoughts.feed;
    if (nextCursor && (status === "idle" || status === "pageFailed")) {
      await dispatch(loadRange(nextCursor, () => false));
    }
  };
}
