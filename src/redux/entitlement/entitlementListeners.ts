import { isAnyOf, type UnknownAction } from "@reduxjs/toolkit";

import { MINUTE_MS } from "contracts/timeZones";
import { getNextDeadline, isAwaitingRenewal } from "src/domain/entitlement/entitlementRefresh";
import { authUserChanged } from "src/redux/auth/authSlice";
import {
  clockRead,
  isForegroundAction,
  isOnlineAction,
  selectIsAppActive,
  selectNow,
} from "src/redux/device/deviceSlice";
import { readClock } from "src/redux/device/readClock";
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

/** Whether access depends on a response that the server has not sent yet. */
function selectIsResponseOverdue(state: RootState): boolean {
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
      isOnlineAction(action) ||
      (clockRead.match(action) && selectIsAppActive(state) && selectIsResponseOverdue(state)))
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
