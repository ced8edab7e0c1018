import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { PrayerSession } from "contracts/content";
import { BUNDLED_SESSIONS } from "src/domain/prayer/prayerSessions";
import { lockPremiumSessions, type PublishedSessions } from "src/domain/prayer/publishedSessions";
import { selectHasPremium } from "src/redux/entitlement/entitlementSlice";
import type { RootState } from "src/redux/rootReducer";

interface SessionRefresh {
  id: string;
  startedAt: number;
  /** The server's response depends on it. */
  hasPremium: boolean;
  status: "loading" | "succeeded" | "failed";
}

interface PublishedSessionsState {
  /** Null until the cache or the server has responded. */
  published: PublishedSessions | null;
  latestRefresh: SessionRefresh | null;
}

const NO_PUBLISHED_SESSIONS: PublishedSessions = { sessions: [], lockedSessions: [] };

const initialState: PublishedSessionsState = { published: null, latestRefresh: null };

const publishedSessionsSlice = createSlice({
  name: "publishedSessions",
  initialState,
  reducers: {
    sessionCacheRead(state, action: PayloadAction<PublishedSessions>) {
      state.published ??= action.payload;
    },
    publishedSessionsChanged(state, action: PayloadAction<PublishedSessions>) {
      state.published = action.payload;
    },
    sessionRefreshChanged(state, action: PayloadAction<SessionRefresh>) {
      state.latestRefresh = action.payload;
    },
  },
});

export const publishedSessionsReducer = publishedSessionsSlice.reducer;
export const { publishedSessionsChanged, sessionCacheRead, sessionRefreshChanged } =
  publishedSessionsSlice.actions;

export const selectLatestSessionRefresh = (state: RootState): SessionRefresh | null =>
  state.publishedSessions.latestRefresh;

export const selectCachedSessions = (state: RootState): PublishedSessions =>
  state.publishedSessions.published ?? NO_PUBLISHED_SESSIONS;

/** The published sessions, with the premium ones locked unless the user has premium. */
export const selectPublishedSessions = createSelector(
  [selectCachedSessions, selectHasPremium],
  (published, hasPremium) => (hasPremium ? published : lockPremiumSessions(published)),
);

/** Returns undefined for a session that is unknown or locked. */
export const selectPlayableSession = (
  state: RootState,
  sessionId: string,
): PrayerSession | undefined =>
  [...BUNDLED_SESSIONS, ...selectPublishedSessions(state).sessions].find(
    ({ id }) => id === sessionId,
  );
