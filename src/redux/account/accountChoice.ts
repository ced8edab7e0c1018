import { unlockJournal } from "src/redux/journalLock/journalLockThunks";
import { clearLocalData } from "src/redux/localData/clearLocalData";
import type { AppThunk } from "src/redux/storeTypes";
import { mergeIntoCurrentAccount } from "src/redux/sync/syncThunks";

export type AccountChoice = "merge" | "erase";

/** The journal may have locked since the sign-in, so each `choice` requires an unlock. */
export function applyAccountChoice(choice: AccountChoice): AppThunk {
  return async (dispatch) => {
    if (await dispatch(unlockJournal())) {
      await dispatch(choice === "merge" ? mergeIntoCurrentAccount() : clearLocalData());
    }
  };
}
