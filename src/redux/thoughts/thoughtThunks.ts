import type { LockedThought } from "contracts/content";
import type { ListedThought } from "src/domain/thoughts/thoughts";
import starterThoughts from "src/generated/starterThoughts.json";
import { rowSlices } from "src/redux/rows/rowSlices";
import { deleteRows, saveRows } from "src/redux/rows/writeRows";
import type { AppThunk } from "src/redux/storeTypes";
import {
  selectAccessKey,
  selectThoughtAvailability,
  selectThoughtsToCache,
} from "src/redux/thoughts/thoughtSelectors";
import {
  thoughtCacheLoaded,
  thoughtNotFound,
  thoughtReceived,
} from "src/redux/thoughts/thoughtsSlice";
import { logUnexpectedError } from "src/services/logger/logUnexpectedError";

export type ThoughtSummary = Pick<LockedThought, "id" | "type" | "title">;

// JSON types `type` as string; the content build guarantees the shape.
const STARTER_THOUGHTS = [
  ...starterThoughts.thoughts,
  ...starterThoughts.lockedThoughts,
] as ListedThought[];

export function loadThoughtCache(): AppThunk {
  return async (dispatch, _getState, { database, logger }) => {
    try {
      const cachedThoughts = await database.thoughtCache.readAll();
      const thoughts = cachedThoughts.length > 0 ? cachedThoughts : STARTER_THOUGHTS;
      dispatch(thoughtCacheLoaded({ status: "loaded", thoughts }));
    } catch (error) {
      logger.logError(error);
      dispatch(thoughtCacheLoaded({ status: "failed", thoughts: STARTER_THOUGHTS }));
    }
  };
}

export function writeThoughtCache(): AppThunk {
  return async (_dispatch, getState, { database }) => {
    if (getState().thoughts.cacheStatus === "loaded") {
      await database.thoughtCache.replaceAll(selectThoughtsToCache(getState()));
    }
  };
}

/** Rejects with a BackendError. A response for a previous uid or entitlement is discarded. */
export function fetchThought(id: string): AppThunk {
  return async (dispatch, getState, { backendClient }) => {
    const accessKey = selectAccessKey(getState());
    const response = await backendClient.call("getThought", { id });
    if (selectAccessKey(getState()) !== accessKey) {
      return;
    }
    if (response.status === "not_found") {
      dispatch(thoughtNotFound(id));
    } else {
      dispatch(
        thoughtReceived(response.status === "locked" ? response.lockedThought : response.thought),
      );
    }
  };
}

/** Fetches thoughts that were saved on another device, or whose body a lapse removed. */
export function fetchSavedThoughts(signal: AbortSignal): AppThunk {
  return async (dispatch, getState, { logger }) => {
    try {
      for (const { id } of rowSlices.savedThoughts.selectAll(getState())) {
        if (!signal.aborted && selectThoughtAvailability(getState(), id) === "remote") {
          await dispatch(fetchThought(id));
        }
      }
    } catch (error) {
      logUnexpectedError(logger, error);
    }
  };
}

export function toggleSavedThought({ id, type, title }: ThoughtSummary): AppThunk {
  return async (dispatch, getState, { clock, haptics }) => {
    if (rowSlices.savedThoughts.selectById(getState(), id)) {
      await dispatch(deleteRows("savedThoughts", [id]));
    } else {
      await dispatch(saveRows("savedThoughts", [{ id, type, title, savedAt: clock.now() }]));
      haptics.playSuccess();
    }
  };
}
