import { isAnyOf, type UnknownAction } from "@reduxjs/toolkit";

import { MINUTE_MS } from "contracts/timeZones";
import { getNextDeadline, isAwaitingRenewal } from "src/domain/entitlementRefresh";
import { authUserChanged } from "src/redux/auth/authSlice";
import { readClock } from "src/redux/device/deviceListeners";
import {
  clockRead,
  isForegroundAction,
  networkChanged,
  selectIsAppActive,
  selectNow,
} from "src/redux/device/deviceSlice";
import {
  entitlementCacheRead,
  entitlementReceived,
  selectEntitlement,
  selectHasPremium,
  selectIsEntitlementCacheRead,
  selectRefreshStatus,
} from "src/redux/entitlement/entitlementSlice";
import {
  loadEntitlement,
  refreshEntitlementIfDue,
  submitTransactions,
} from "src/redux/entitlement/entitlementThunks";
import { firstFrameRendered } from "src/redux/launch/launchSlice";
import type { RootState } from "src/redux/rootReducer";
import { addAppListener, type AppThunk } from "src/redux/storeTypes";
import type { Unsubscribe } from "src/services/Unsubscribe";

/** Whether access depends on an answer that the server has not given yet. */
function selectIsAnswerOverdue(state: RootState): boolean {
  return (
    isAwaitingRenewal(selectEntitlement(state), selectNow(state)) ||
    (selectRefreshStatus(state) === "unverified" && !selectHasPremium(state))
  );
}

function isRefreshTrigger(action: UnknownAction, state: RootState): boolean {
  return (
    selectIsEntitlementCacheRead(state) &&
    (entitlementCacheRead.match(action) ||
      authUserChanged.match(action) ||
      isForegroundAction(action) ||
      (networkChanged.match(action) && action.payload.isOnline) ||
      (clockRead.match(action) && selectIsAppActive(state) && selectIsAnswerOverdue(state)))
  );
}

export function startEntitlementListeners(): AppThunk<Unsubscribe[]> {
  return (dispatch, getState, { clock, storeBilling }) => [
    storeBilling.addTransactionListener(
      (transaction) => void dispatch(submitTransactions([transaction])),
    ),
    dispatch(
      addAppListener({
        actionCreator: firstFrameRendered,
        effect: () => dispatch(loadEntitlement()),
      }),
    ),
    dispatch(
      addAppListener({
        predicate: isRefreshTrigger,
        effect: () => dispatch(refreshEntitlementIfDue()),
      }),
    ),
    // The clock state ticks once a minute. This adds a tick at a deadline between two of them.
    dispatch(
      addAppListener({
        matcher: isAnyOf(authUserChanged, clockRead, entitlementCacheRead, entitlementReceived),
        async effect(_action, listenerApi) {
          listenerApi.cancelActiveListeners();
          const deadline = getNextDeadline(selectEntitlement(getState()), selectNow(getState()));
          if (deadline !== null && deadline - clock.now() <= MINUTE_MS) {
            await listenerApi.delay(Math.max(0, deadline - clock.now()));
            dispatch(readClock());
          }
        },
      }),
    ),
  ];
}
