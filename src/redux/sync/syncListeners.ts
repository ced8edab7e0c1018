import { isAnyOf, type UnknownAction } from "@reduxjs/toolkit";
import debounce from "lodash.debounce";

import { getNextSyncDelayMs } from "src/domain/syncRules";
import { authUserChanged, selectSignedInUser } from "src/redux/auth/authSlice";
import {
  isForegroundAction,
  lifecycleChanged,
  selectIsAppActive,
  selectIsOnline,
} from "src/redux/device/deviceSlice";
import type { RootState } from "src/redux/rootReducer";
import { allTablesLoaded, dirtyRowsWritten } from "src/redux/rows/loadRows";
import { IN_MEMORY_TABLES, rowSlices } from "src/redux/rows/rowSlices";
import { addAppListener, type AppThunk } from "src/redux/storeTypes";
import { purgeDeletedRows } from "src/redux/sync/purgeDeletedRows";
import {
  selectSyncFailureCount,
  syncEnded,
  syncResumed,
  syncSuspended,
} from "src/redux/sync/syncSlice";
import { countDirtyGateEvents, syncNow } from "src/redux/sync/syncThunks";
import type { Unsubscribe } from "src/services/Unsubscribe";

const WRITE_DEBOUNCE_MS = 10_000;
const WRITE_MAX_WAIT_MS = 30_000;

const isSyncTrigger = isAnyOf(authUserChanged, syncResumed);

/** True once the deferred tables have loaded or failed, so that sync never delays a first frame. */
function selectIsReadyToSync(state: RootState): boolean {
  return (
    selectSignedInUser(state) !== null &&
    IN_MEMORY_TABLES.every((table) => rowSlices[table].selectLoadStatus(state) !== "loading")
  );
}

function requiresSync(action: UnknownAction, state: RootState, previousState: RootState): boolean {
  const hasReconnected = selectIsOnline(state) && !selectIsOnline(previousState);
  return (
    selectIsReadyToSync(state) &&
    (!selectIsReadyToSync(previousState) ||
      hasReconnected ||
      isForegroundAction(action) ||
      isSyncTrigger(action))
  );
}

function startWriteListeners(): AppThunk<Unsubscribe[]> {
  return (dispatch, getState) => {
    const syncAfterWrites = debounce(() => void dispatch(syncNow()), WRITE_DEBOUNCE_MS, {
      maxWait: WRITE_MAX_WAIT_MS,
    });
    return [
      () => syncAfterWrites.cancel(),
      dispatch(
        addAppListener({
          predicate: (action, state) =>
            (dirtyRowsWritten.match(action) || lifecycleChanged.match(action)) &&
            selectIsReadyToSync(state),
          effect(action) {
            if (dirtyRowsWritten.match(action)) {
              syncAfterWrites();
            }
            // Timers stop in the background.
            if (!selectIsAppActive(getState())) {
              syncAfterWrites.flush();
            }
          },
        }),
      ),
    ];
  };
}

/** Each sync schedules the next one. The chain ends in the background and at a sign-out. */
function startPollListeners(): AppThunk<Unsubscribe[]> {
  return (dispatch, getState) => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    function poll(): void {
      if (selectIsAppActive(getState())) {
        void dispatch(syncNow());
      }
    }
    return [
      () => clearTimeout(timeoutId),
      dispatch(
        addAppListener({
          actionCreator: syncEnded,
          effect() {
            clearTimeout(timeoutId);
            timeoutId = setTimeout(poll, getNextSyncDelayMs(selectSyncFailureCount(getState())));
          },
        }),
      ),
    ];
  };
}

export function startSyncListeners(): AppThunk<Unsubscribe[]> {
  return (dispatch, getState, { backgroundSync }) => [
    ...dispatch(startWriteListeners()),
    ...dispatch(startPollListeners()),
    dispatch(addAppListener({ predicate: requiresSync, effect: () => dispatch(syncNow()) })),
    dispatch(
      addAppListener({
        predicate: (action, state, previousState) =>
          requiresSync(action, state, previousState) ||
          (rowSlices.gateEvents.rowsChanged.match(action) && selectIsReadyToSync(state)),
        effect: () => dispatch(countDirtyGateEvents()),
      }),
    ),
    dispatch(
      addAppListener({
        predicate: (action) => allTablesLoaded.match(action) || isForegroundAction(action),
        effect: () => dispatch(purgeDeletedRows()),
      }),
    ),
    dispatch(
      addAppListener({
        actionCreator: authUserChanged,
        effect: () =>
          selectSignedInUser(getState()) ? backgroundSync.register() : backgroundSync.unregister(),
      }),
    ),
    () => dispatch(syncSuspended()),
  ];
}
