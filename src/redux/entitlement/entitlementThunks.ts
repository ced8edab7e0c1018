import { selectAuthUser } from "src/redux/auth/authSlice";
import {
  ENTITLEMENT_DOCUMENT,
  entitlementCacheRead,
  entitlementReceived,
} from "src/redux/entitlement/entitlementSlice";
import type { AppThunk } from "src/redux/storeTypes";
import { BackendError } from "src/services/backend/BackendClient";

export function loadEntitlement(): AppThunk {
  return async (dispatch, _getState, { database }) => {
    const { value } = await database.documents.read(ENTITLEMENT_DOCUMENT);
    dispatch(entitlementCacheRead(value ?? null));
  };
}

/** Replaces the cache with the server's record. The cache stays if the server is unreachable. */
export function refreshEntitlement(): AppThunk {
  return async (dispatch, getState, { backendClient, database, logger }) => {
    const uid = selectAuthUser(getState())?.uid;
    if (uid === undefined) {
      return;
    }
    try {
      const entitlement = await backendClient.call("getEntitlement", null);
      if (uid === selectAuthUser(getState())?.uid) {
        dispatch(entitlementReceived({ uid, entitlement }));
        await database.documents.write(ENTITLEMENT_DOCUMENT, { uid, entitlement });
      }
    } catch (error) {
      if (!(error instanceof BackendError && error.code === "unreachable")) {
        logger.logError(error);
      }
    }
  };
}
