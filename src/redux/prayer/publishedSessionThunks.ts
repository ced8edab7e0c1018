import type { CallableResponse } from "contracts/callables";
import { HOUR_MS } from "contracts/timeZones";
import {
  limitCacheSize,
  type PublishedSessions,
  publishedSessionsSchema,
} from "src/domain/prayer/publishedSessions";
import { selectHasPremium } from "src/redux/entitlement/entitlementSlice";
import {
  publishedSessionsChanged,
  selectCachedSessions,
  selectLatestSessionRefresh,
  sessionCacheRead,
  sessionRefreshChanged,
} from "src/redux/prayer/publishedSessionsSlice";
import type { AppThunk } from "src/redux/storeTypes";
import type { BackendClient } from "src/services/backend/BackendClient";
import { logUnexpectedError } from "src/services/logger/logUnexpectedError";

const REFRESH_INTERVAL_MS = HOUR_MS;

const SESSION_CACHE_DOCUMENT = { name: "publishedSessions", schema: publishedSessionsSchema };

async function fetchPublishedSessions(backendClient: BackendClient): Promise<PublishedSessions> {
  const published: PublishedSessions = { sessions: [], lockedSessions: [] };
  let cursor: string | null = null;
  do {
    const page: CallableResponse<"listPrayerSessions"> = await backendClient.call(
      "listPrayerSessions",
      { cursor },
    );
    published.sessions.push(...page.sessions);
    published.lockedSessions.push(...page.lockedSessions);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return published;
}

export function loadSessionCache(): AppThunk {
  return async (dispatch, _getState, { database }) => {
    const { value } = await database.documents.read(SESSION_CACHE_DOCUMENT);
    if (value) {
      dispatch(sessionCacheRead(value));
    }
  };
}

export function storePublishedSessions(published: PublishedSessions): AppThunk {
  return async (dispatch, getState, { database }) => {
    dispatch(publishedSessionsChanged(published));
    // Read back from the state: the lapse listener may have just removed the premium steps.
    const cache = limitCacheSize(selectCachedSessions(getState()));
    await database.documents.write(SESSION_CACHE_DOCUMENT, cache);
  };
}

/** Replaces the cache with the server's sessions. A failure keeps the cache and sets the status. */
export function refreshPublishedSessions(): AppThunk {
  return async (dispatch, getState, { backendClient, clock, identifiers, logger }) => {
    const refresh = {
      id: identifiers.createUuid(),
      startedAt: clock.now(),
      hasPremium: selectHasPremium(getState()),
    };
    dispatch(sessionRefreshChanged({ ...refresh, status: "loading" }));
    const published = await fetchPublishedSessions(backendClient).catch((error: unknown) => {
      logUnexpectedError(logger, error);
      return null;
    });
    if (selectLatestSessionRefresh(getState())?.id !== refresh.id) {
      return;
    }
    dispatch(sessionRefreshChanged({ ...refresh, status: published ? "succeeded" : "failed" }));
    if (published) {
      await dispatch(storePublishedSessions(published)).catch((error: unknown) =>
        logger.logError(error),
      );
    }
  };
}

export function refreshPublishedSessionsIfStale(): AppThunk {
  return async (dispatch, getState, { clock }) => {
    const refresh = selectLatestSessionRefresh(getState());
    if (
      refresh?.hasPremium !== selectHasPremium(getState()) ||
      refresh.status === "failed" ||
      clock.now() - refresh.startedAt >= REFRESH_INTERVAL_MS
    ) {
      await dispatch(refreshPublishedSessions());
    }
  };
}
