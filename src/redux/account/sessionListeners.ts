import { isAnyOf, type UnknownAction } from "@reduxjs/toolkit";

import { PENDING_ERASE_UID_DOCUMENT } from "src/redux/account/accountDocuments";
import { checkSession } from "src/redux/account/checkSession";
import { finishAccountDeletion } from "src/redux/account/deleteAccount";
import { authUserChanged, selectIsAuthRestored } from "src/redux/auth/authSlice";
import {
  isForegroundAction,
  isOnlineAction,
  selectIsAppActive,
} from "src/redux/device/deviceSlice";
import { draftStored } from "src/redux/journal/journalDraftsSlice";
import { firstFrameRendered, selectIsLaunched } from "src/redux/launch/launchSlice";
import type { RootState } from "src/redux/rootReducer";
import { rowSlices } from "src/redux/rows/rowSlices";
import { addAppListener, type AppThunk } from "src/redux/storeTypes";
import { deletedAccountFound, syncEnded } from "src/redux/sync/syncSlice";
import { createTaskQueue } from "src/services/concurrency/taskQueue";
import { logUnexpectedError } from "src/services/logger/logUnexpectedError";
import type { Unsubscribe } from "src/services/Unsubscribe";

const isTextTableChange = isAnyOf(
  rowSlices.journalEntries.rowsChanged,
  rowSlices.prayerRequests.rowsChanged,
);

/** A completed sync shows that the deletion never started, and a new text postdates the choice. */
function cancelsPendingErase(action: UnknownAction): boolean {
  return (
    (syncEnded.match(action) && action.payload === "idle") ||
    draftStored.match(action) ||
    (isTextTableChange(action) && action.payload.rows.some(({ dirty }) => dirty))
  );
}

function requiresSessionCheck(action: UnknownAction, state: RootState): boolean {
  return (
    selectIsLaunched(state) &&
    selectIsAuthRestored(state) &&
    selectIsAppActive(state) &&
    (authUserChanged.match(action) ||
      firstFrameRendered.match(action) ||
      isForegroundAction(action) ||
      isOnlineAction(action))
  );
}

/** An ended session is handled only in the foreground, because its notice is not stored. */
export function startSessionListeners(): AppThunk<Unsubscribe[]> {
  return (dispatch, getState, { database, logger }) => {
    const enqueueTask = createTaskQueue();
    return [
      dispatch(
        addAppListener({
          predicate: requiresSessionCheck,
          effect: () =>
            enqueueTask(() => dispatch(checkSession())).catch((error: unknown) =>
              logUnexpectedError(logger, error),
            ),
        }),
      ),
      dispatch(
        addAppListener({
          actionCreator: deletedAccountFound,
          async effect({ payload: uid }) {
            if (selectIsAppActive(getState())) {
              await enqueueTask(() => dispatch(finishAccountDeletion(uid)));
            }
          },
        }),
      ),
      dispatch(
        addAppListener({
          predicate: cancelsPendingErase,
          async effect() {
            const { status } = await database.documents.read(PENDING_ERASE_UID_DOCUMENT);
            if (status !== "missing") {
              await database.documents.remove(PENDING_ERASE_UID_DOCUMENT);
            }
          },
        }),
      ),
    ];
  };
}
