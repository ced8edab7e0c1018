import { lockPremiumSessions } from "src/domain/prayer/publishedSessions";
import { selectIsFreeUser } from "src/redux/entitlement/entitlementSlice";
import { firstFrameRendered } from "src/redux/launch/launchSlice";
import { selectCachedSessions } from "src/redux/prayer/publishedSessionsSlice";
import { loadSessionCache, storePublishedSessions } from "src/redux/prayer/publishedSessionThunks";
import type { RootState } from "src/redux/rootReducer";
import { addAppListener, type AppThunk } from "src/redux/storeTypes";
import type { Unsubscribe } from "src/services/Unsubscribe";

function selectHasLapsedSessions(state: RootState): boolean {
  return (
    selectCachedSessions(state).sessions.some(({ premium }) => premium) && selectIsFreeUser(state)
  );
}

export function startPrayerListeners(): AppThunk<Unsubscribe[]> {
  return (dispatch, getState) => [
    dispatch(
      addAppListener({
        actionCreator: firstFrameRendered,
        effect: () => dispatch(loadSessionCache()),
      }),
    ),
    dispatch(
      addAppListener({
        predicate: (_action, state) => selectHasLapsedSessions(state),
        effect: () =>
          dispatch(storePublishedSessions(lockPremiumSessions(selectCachedSessions(getState())))),
      }),
    ),
  ];
}
