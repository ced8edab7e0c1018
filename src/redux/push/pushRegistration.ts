import * as v from "valibot";

import type { ThoughtReminder } from "contracts/push";
import { selectAuthUser, selectSignedInUser } from "src/redux/auth/authSlice";
import { selectIsOnline, selectTimeZone } from "src/redux/device/deviceSlice";
import { selectHasPremium } from "src/redux/entitlement/entitlementSlice";
import { selectInstallationId } from "src/redux/launch/launchSlice";
import {
  selectActiveReminders,
  selectAreRemindersLoaded,
} from "src/redux/reminders/remindersSlice";
import type { RootState } from "src/redux/rootReducer";
import type { AppThunk } from "src/redux/storeTypes";
import { SYNC_DOCUMENT } from "src/redux/sync/syncDocument";
import { waitWithTimeout } from "src/services/concurrency/timeout";
import type { DocumentDefinition } from "src/services/database/documentStore";

export const TOKEN_TIMEOUT_MS = 15_000;
export const SIGN_OUT_TIMEOUT_MS = 3000;

/** The uid under which the server may hold this device's token. */
const REGISTERED_UID_DOCUMENT: DocumentDefinition<string> = {
  name: "pushRegisteredUid",
  schema: v.string(),
};

/** Lives as long as the process, so that it outlasts the clearing of local data. */
export interface RegistrationCache {
  /** The value of `REGISTERED_UID_DOCUMENT`; undefined until it is read. */
  uid?: string | null;
  /** The last accepted request as JSON. It is not stored, so every launch registers again. */
  requestJson?: string;
}

function selectThoughtReminders(state: RootState): ThoughtReminder[] {
  return selectActiveReminders(state)
    .filter(({ type }) => type === "thought")
    .map(({ time, days }) => ({ time, days }));
}

/** Keeps `registeredUid` stored until `sendRequest` succeeds, so that a later launch can retry. */
function removeRegistration(
  cache: RegistrationCache,
  registeredUid: string,
  sendRequest: () => Promise<unknown>,
): AppThunk {
  return async (_dispatch, _getState, { database }) => {
    // Clearing local data removes the document.
    await database.documents.write(REGISTERED_UID_DOCUMENT, registeredUid);
    // The server may apply a request whose response is lost.
    cache.requestJson = undefined;
    await sendRequest();
    cache.uid = null;
    await database.documents.remove(REGISTERED_UID_DOCUMENT);
  };
}

function registerInstallation(cache: RegistrationCache, uid: string): AppThunk {
  return async (_dispatch, getState, { backendClient, database, pushChannel }) => {
    const deviceToken = await waitWithTimeout(pushChannel.register(), TOKEN_TIMEOUT_MS);
    const request = {
      ...deviceToken,
      installationId: selectInstallationId(getState()),
      timeZone: selectTimeZone(getState()),
      reminders: selectThoughtReminders(getState()),
    };
    const requestJson = JSON.stringify(request);
    if (requestJson === cache.requestJson) {
      return;
    }
    // Recorded first: the server may apply a request whose response is lost.
    await database.documents.write(REGISTERED_UID_DOCUMENT, uid);
    cache.uid = uid;
    cache.requestJson = undefined;
    await backendClient.call("registerInstallation", request);
    cache.requestJson = requestJson;
  };
}

function unregisterInstallation(): AppThunk<Promise<null>> {
  return (_dispatch, getState, { backendClient }) =>
    backendClient.call("unregisterInstallation", {
      installationId: selectInstallationId(getState()),
    });
}

/** Whether the rows, and so the reminders, belong to an account other than the signed-in one. */
function isAccountChoicePending(): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState, { database }) => {
    const { value } = await database.documents.read(SYNC_DOCUMENT);
    const ownerUid = value?.uid ?? null;
    const user = selectSignedInUser(getState());
    return user !== null && ownerUid !== null && ownerUid !== user.uid;
  };
}

/** Updates the server's registration to match the state. Run one call at a time. */
export function updateRegistration(cache: RegistrationCache): AppThunk {
  return async (dispatch, getState, { database, pushChannel }) => {
    if (cache.uid === undefined) {
      const { value } = await database.documents.read(REGISTERED_UID_DOCUMENT);
      cache.uid = value ?? null;
    }
    const uid = selectAuthUser(getState())?.uid;
    if (cache.uid !== null && cache.uid !== uid) {
      // The app can no longer call the server as `cache.uid`, so it invalidates the token instead.
      const invalidateToken = (): Promise<void> =>
        waitWithTimeout(pushChannel.unregister(), TOKEN_TIMEOUT_MS);
      await dispatch(removeRegistration(cache, cache.uid, invalidateToken));
    }
    if (
      uid === undefined ||
      (await dispatch(isAccountChoicePending())) ||
      !selectAreRemindersLoaded(getState())
    ) {
      return;
    }
    const isRegistered = cache.uid === uid;
    if (selectThoughtReminders(getState()).length > 0) {
      // A registration is kept after a lapse, so that pushes resume with a renewal.
      if (isRegistered || selectHasPremium(getState())) {
        await dispatch(registerInstallation(cache, uid));
      }
    } else if (isRegistered) {
      await dispatch(removeRegistration(cache, uid, () => dispatch(unregisterInstallation())));
    }
  };
}

/** Never rejects. If it fails, `updateRegistration` invalidates the token after the sign-out. */
export function unregisterBeforeSignOut(): AppThunk {
  return async (dispatch, getState, { database, logger }) => {
    try {
      const { value: registeredUid } = await database.documents.read(REGISTERED_UID_DOCUMENT);
      if (registeredUid !== undefined && selectIsOnline(getState())) {
        await waitWithTimeout(dispatch(unregisterInstallation()), SIGN_OUT_TIMEOUT_MS);
      }
    } catch (error) {
      logger.logError(error);
    }
  };
}
