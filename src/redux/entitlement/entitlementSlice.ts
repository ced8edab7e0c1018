import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as v from "valibot";

import {
  type Entitlement,
  entitlementSchema,
  hasPremium,
  NO_ENTITLEMENT,
} from "contracts/entitlement";
import { selectAuthUser, selectIsAuthRestored } from "src/redux/auth/authSlice";
import { selectNow } from "src/redux/device/deviceSlice";
import type { RootState } from "src/redux/rootReducer";
import type { DocumentDefinition } from "src/services/database/documentStore";

const cachedEntitlementSchema = v.object({ uid: v.string(), entitlement: entitlementSchema });
export type CachedEntitlement = v.InferOutput<typeof cachedEntitlementSchema>;

/** The server's latest answer. It decides what the app displays; the server never reads it. */
export const ENTITLEMENT_DOCUMENT: DocumentDefinition<CachedEntitlement> = {
  name: "entitlement",
  schema: cachedEntitlementSchema,
};

interface EntitlementState {
  isCacheRead: boolean;
  cache: CachedEntitlement | null;
}

const initialState: EntitlementState = { isCacheRead: false, cache: null };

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
  },
});

export const entitlementReducer = entitlementSlice.reducer;
export const { entitlementCacheRead, entitlementReceived } = entitlementSlice.actions;

/** While this is false, a false `selectHasPremium` means "unknown" and is not a lapse. */
export const selectIsEntitlementLoaded = (state: RootState): boolean =>
  state.entitlement.isCacheRead && selectIsAuthRestored(state);

/** A cache that belongs to another uid counts as no entitlement. */
export function selectEntitlement(state: RootState): Entitlement {
  const { cache } = state.entitlement;
  return cache && cache.uid === selectAuthUser(state)?.uid ? cache.entitlement : NO_ENTITLEMENT;
}

export const selectHasPremium = (state: RootState): boolean =>
  hasPremium(selectEntitlement(state), selectNow(state));
