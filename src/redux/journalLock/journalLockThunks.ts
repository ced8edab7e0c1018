import * as v from "valibot";

import {
  journalLockStored,
  ownerAuthenticated,
  selectIsJournalLocked,
} from "src/redux/journalLock/journalLockSlice";
import type { AppThunk } from "src/redux/storeTypes";
import type { AuthenticationResult } from "src/services/ownerPrivacy/OwnerPrivacy";

/** Separate from the settings, which are exported and which reset to their defaults if invalid. */
export const JOURNAL_LOCK_DOCUMENT = {
  name: "journalLock",
  schema: v.object({ isEnabled: v.boolean() }),
};

export function loadJournalLock(): AppThunk {
  return async (dispatch, _getState, { database }) => {
    const { status, value } = await database.documents.read(JOURNAL_LOCK_DOCUMENT);
    dispatch(journalLockStored(value ?? { isEnabled: status === "invalid" }));
  };
}

/** Prompts the owner if the journal is locked, and resolves with whether it is now unlocked. */
export function unlockJournal(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { ownerPrivacy }) => {
    // `unavailable` unlocks too: only the owner can remove the passcode, and must not lose the journal.
    if (
      selectIsJournalLocked(getState()) &&
      (await ownerPrivacy.authenticateOwner("Unlock your journal")) !== "failed"
    ) {
      dispatch(ownerAuthenticated());
    }
    return !selectIsJournalLocked(getState());
  };
}

function storeJournalLock(setting: { isEnabled: boolean }): AppThunk {
  return async (dispatch, _getState, { database }) => {
    await database.documents.write(JOURNAL_LOCK_DOCUMENT, setting);
    dispatch(journalLockStored(setting));
  };
}

export function enableJournalLock(): AppThunk<Promise<AuthenticationResult>> {
  return async (dispatch, _getState, { ownerPrivacy }) => {
    const result = await ownerPrivacy.authenticateOwner("Turn on the journal lock");
    if (result === "succeeded") {
      dispatch(ownerAuthenticated());
      await dispatch(storeJournalLock({ isEnabled: true }));
    }
    return result;
  };
}

export function disableJournalLock(): AppThunk {
  return async (dispatch, _getState, { ownerPrivacy }) => {
    if ((await ownerPrivacy.authenticateOwner("Turn off the journal lock")) !== "failed") {
      await dispatch(storeJournalLock({ isEnabled: false }));
    }
  };
}
