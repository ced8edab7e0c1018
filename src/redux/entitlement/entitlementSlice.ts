import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as v from "valibot";

import {
  type Entitlement,
  entitlementSchema,
  hasPremium,
  NO_ENTITLEMENT,
} from "contracts/entitlement";
import type { CompletedRefresh, RefreshStatus } from "src/domain/entitlement/entitlementRefresh";
import { getSubscriptionSummary } from "src/domain/entitlement/subscriptionTexts";
import { selectAuthUser, selectIsAuthRestored } from "src/redux/auth/authSlice";
import { selectNow, selectTimeZone } from "src/redux/device/deviceSlice";
import type { RootState } from "src/redux/rootReducer";
import type { DocumentDefinition } from "src/services/database/documentStore";

const cachedEntitlementSchema = v.object({ uid: v.string(), entitlement: entitlementSchema });
type CachedEntitlement = v.InferOutput<typeof cachedEntitlementSchema>;

/** The server's latest response. It decides what the app displays; the server never reads it. */
export const ENTITLEMENT_DOCUMENT: DocumentDefinition<CachedEntitlement> = {
  name: "entitlement",
  schema: cachedEntitlementSchema,
};

interface EntitlementState {
  isCacheRead: boolean;
  cache: CachedEntitlement | null;
  lastRefresh: CompletedRefresh | null;
}

const initialState: EntitlementState = { isCacheRead: false, cache: null, lastRefresh: null };

const entitlementSlice = createSlice({
  name: "entitlement",
  initialState,
  reducers: {
    entitlementCacheRead(state, action: PayloadAction<CachedEntitlement | null>) {
      state.isCacheRead = true;
      state.cache ??= action.payload;
    },
    entitlementReceived(state, action: PayloadAction<CachedEntitlement>) {
      state.cache = action.payload;
    },
    entitlementRefreshCompleted(state, action: PayloadAction<CompletedRefresh>) {
      state.lastRefresh = action.payload;
    },
  },
});

export const entitlementReducer = entitlementSlice.reducer;
export const { entitlementCacheRead, entitlementReceived, entitlementRefreshCompleted } =
  entitlementSlice.actions;

const selectUid = (state: RootState): string | null => selectAuthUser(state)?.uid ?? null;

export const selectIsEntitlementCacheRead = (state: RootState): boolean =>
  state.entitlement.isCacheRead;

export const selectLastRefresh = (state: RootState): CompletedRefresh | null =>
  state.entitlement.lastRefresh;

/** Null until a refresh for the current uid has completed. */
export function selectRefreshStatus(state: RootState): RefreshStatus | null {
  const lastRefresh = selectLastRefresh(state);
  return lastRefresh?.uid === selectUid(state) ? lastRefresh.status : null;
}

/**
 * False during the launch, and while a purchase is resubmitted for a new uid. A false
 * `selectHasPremium` then means "unknown" and is not a lapse.
 */
export function selectIsEntitlementLoaded(state: RootState): boolean {
  const { isCacheRead, cache } = state.entitlement;
  const isChangingUid =
    cache !== null && cache.uid !== selectUid(state) && selectRefreshStatus(state) === null;
  return isCacheRead && selectIsAuthRestored(state) && !isChangingUid;
}

/** A cache that belongs to another uid counts as no entitlement. */
export function selectEntitlement(state: RootState): Entitlement {
  const { cache } = state.entitlement;
  return cache?.uid === selectUid(state) ? cache.entitlement : NO_ENTITLEMENT;
}

export const selectHasPremium = (state: RootState): boolean =>
  hasPremium(selectEntitlement(state), selectNow(state));

/** Unlike `!selectHasPremium`, it is false while the entitlement is unknown. */
export const selectIsFreeUser = (state: RootState): boolean =>
  selectIsEntitlementLoaded(state) && !selectHasPremium(state);

/** What the user must do to get premium. Only `subscribe` involves a new payment. */
export function selectPurchaseStep(state: RootState): "none" | "resume" | "confirm" | "subscribe" {
  if (selectHasPremium(state)) {
    return "none";
  }
  if (selectEntitlement(state).lapseReason === "suspended") {
    return "resume";
  }
  return selectRefreshStatus(state) === "unverified" ? "confirm" : "subscribe";
}

export const selectSubscriptionSummary = createSelector(
  [selectEntitlement, selectNow, selectTimeZone],
  getSubscriptionSummary,
);
