import { isAnyOf, type UnknownAction } from "@reduxjs/toolkit";

import { hasBody } from "src/domain/thoughts/thoughts";
import { selectIsOnline } from "src/redux/device/deviceSlice";
import { selectHasPremium, selectIsFreeUser } from "src/redux/entitlement/entitlementSlice";
import { refreshEntitlement } from "src/redux/entitlement/entitlementThunks";
import { firstFrameRendered } from "src/redux/launch/launchSlice";
import type { RootState } from "src/redux/rootReducer";
import { rowSlices } from "src/redux/rows/rowSlices";
import { addAppListener, type AppThunk } from "src/redux/storeTypes";
import {
  selectAccessKey,
  selectHasPremiumBodies,
  selectIsLibraryLoaded,
} from "src/redux/thoughts/thoughtSelectors";
import {
  premiumBodiesRemoved,
  rangeReceived,
  thoughtNotFound,
  thoughtReceived,
} from "src/redux/thoughts/thoughtsSlice";
import {
  fetchSavedThoughts,
  loadThoughtCache,
  writeThoughtCache,
} from "src/redux/thoughts/thoughtThunks";
import type { Unsubscribe } from "src/services/Unsubscribe";

const requiresCacheWrite = isAnyOf(
  rangeReceived,
  thoughtReceived,
  thoughtNotFound,
  premiumBodiesRemoved,
  rowSlices.savedThoughts.rowsChanged,
);

function isLockedResponse(action: UnknownAction): boolean {
  return rangeReceived.match(action)
    ? action.payload.thoughts.some((thought) => !hasBody(thought))
    : thoughtReceived.match(action) && !hasBody(action.payload);
}

function requiresSavedThoughtFetch(
  action: UnknownAction,
  state: RootState,
  previousState: RootState,
): boolean {
  return (
    selectIsLibraryLoaded(state) &&
    selectIsOnline(state) &&
    (rangeReceived.match(action) ||
      !selectIsOnline(previousState) ||
      state.rows.savedThoughts !== previousState.rows.savedThoughts ||
      selectAccessKey(state) !== selectAccessKey(previousState))
  );
}

export function startThoughtListeners(): AppThunk<Unsubscribe[]> {
  return (dispatch) => [
    dispatch(
      addAppListener({
        actionCreator: firstFrameRendered,
        effect: () => dispatch(loadThoughtCache()),
      }),
    ),
    dispatch(
      addAppListener({
        predicate: (_action, state) => selectIsFreeUser(state) && selectHasPremiumBodies(state),
        effect: () => void dispatch(premiumBodiesRemoved()),
      }),
    ),
    dispatch(
      addAppListener({
        // The cached entitlement is stale: it was refunded, or another user submitted its purchase.
        predicate: (action, state) => isLockedResponse(action) && selectHasPremium(state),
        effect: () => dispatch(refreshEntitlement()),
      }),
    ),
    dispatch(
      addAppListener({
        matcher: requiresCacheWrite,
        effect: () => dispatch(writeThoughtCache()),
      }),
    ),
    dispatch(
      addAppListener({
        predicate: requiresSavedThoughtFetch,
        effect(_action, listenerApi) {
          listenerApi.cancelActiveListeners();
          return dispatch(fetchSavedThoughts(listenerApi.signal));
        },
      }),
    ),
  ];
}
