import { isAnyOf, type UnknownAction } from "@reduxjs/toolkit";

import { hasBody } from "src/domain/thoughts";
import { selectIsOnline } from "src/redux/device/deviceSlice";
import { selectHasPremium, selectIsFreeUser } from "src/redux/entitlement/entitlementSlice";
import { refreshEntitlement } from "src/redux/entitlement/entitlementThunks";
import { firstFrameRendered } from "src/redux/launch/launchSlice";
import { rowSlices } from "src/redux/rows/rowSlices";
import { addAppListener, type AppThunk } from "src/redux/storeTypes";
import {
  selectAccessKey,
  selectHasPremiumBodies,
  selectIsLibraryLoaded,
  selectThoughtAvailability,
} from "src/redux/thoughts/thoughtSelectors";
import {
  premiumBodiesRemoved,
  rangeReceived,
  thoughtNotFound,
  thoughtReceived,
} from "src/redux/thoughts/thoughtsSlice";
import {
  fetchThought,
  loadThoughtCache,
  writeThoughtCache,
} from "src/redux/thoughts/thoughtThunks";
import { logUnexpectedError } from "src/services/logger/logUnexpectedError";
import type { Unsubscribe } from "src/services/Unsubscribe";

const loadCacheAfterFirstFrame = addAppListener({
  actionCreator: firstFrameRendered,
  effect: (_action, { dispatch }) => dispatch(loadThoughtCache()),
});

const writeCacheOnChange = addAppListener({
  matcher: isAnyOf(
    rangeReceived,
    thoughtReceived,
    thoughtNotFound,
    premiumBodiesRemoved,
    rowSlices.savedThoughts.rowsChanged,
  ),
  effect: (_action, { dispatch }) => dispatch(writeThoughtCache()),
});

const removePremiumBodiesOnLapse = addAppListener({
  predicate: (_action, state) => selectIsFreeUser(state) && selectHasPremiumBodies(state),
  effect: (_action, { dispatch }) => void dispatch(premiumBodiesRemoved()),
});

function isLockedResponse(action: UnknownAction): boolean {
  return rangeReceived.match(action)
    ? action.payload.thoughts.some((thought) => !hasBody(thought))
    : thoughtReceived.match(action) && !hasBody(action.payload);
}

/** The cached entitlement is stale: it was refunded, or another user submitted its purchase. */
const refreshEntitlementOnLockedResponse = addAppListener({
  predicate: (action, state) => isLockedResponse(action) && selectHasPremium(state),
  effect: (_action, { dispatch }) => dispatch(refreshEntitlement()),
});

/** Fetches thoughts that were saved on another device, or whose body a lapse removed. */
const fetchSavedThoughtsOnChange = addAppListener({
  predicate: (action, state, previousState) =>
    selectIsLibraryLoaded(state) &&
    selectIsOnline(state) &&
    (rangeReceived.match(action) ||
      !selectIsOnline(previousState) ||
      state.rows.savedThoughts !== previousState.rows.savedThoughts ||
      selectAccessKey(state) !== selectAccessKey(previousState)),
  async effect(_action, listenerApi) {
    listenerApi.cancelActiveListeners();
    try {
      for (const { id } of rowSlices.savedThoughts.selectAll(listenerApi.getState())) {
        const isRemote = selectThoughtAvailability(listenerApi.getState(), id) === "remote";
        if (isRemote && !listenerApi.signal.aborted) {
          await listenerApi.dispatch(fetchThought(id));
        }
      }
    } catch (error) {
      logUnexpectedError(listenerApi.extra.logger, error);
    }
  },
});

export function startThoughtListeners(): AppThunk<Unsubscribe[]> {
  return (dispatch) => [
    dispatch(loadCacheAfterFirstFrame),
    dispatch(removePremiumBodiesOnLapse),
    dispatch(refreshEntitlementOnLockedResponse),
    dispatch(writeCacheOnChange),
    dispatch(fetchSavedThoughtsOnChange),
  ];
}
