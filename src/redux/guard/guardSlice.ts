import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { getGuardState, type GuardState } from "src/domain/guard/guardState";
import { selectNow } from "src/redux/device/deviceSlice";
import { selectInstallationId } from "src/redux/launch/launchSlice";
import type { RootState } from "src/redux/rootReducer";
import { rowSlices } from "src/redux/rows/rowSlices";
import type { GateStatus } from "src/services/gateGuard/GateGuard";

interface GuardSliceState {
  status: GateStatus | null;
  hasError: boolean;
}

const initialState: GuardSliceState = { status: null, hasError: false };

const guardSlice = createSlice({
  name: "guard",
  initialState,
  reducers: {
    guardStatusRead(state, action: PayloadAction<GateStatus>) {
      state.status = action.payload;
    },
    guardConfigured(state) {
      state.hasError = false;
    },
    guardFailed(state) {
      state.hasError = true;
    },
  },
});

export const guardReducer = guardSlice.reducer;
export const { guardConfigured, guardFailed, guardStatusRead } = guardSlice.actions;

export const selectGateStatus = (state: RootState): GateStatus | null => state.guard.status;
export const selectHasGuardError = (state: RootState): boolean => state.guard.hasError;

/** A platform token is valid on one installation only, so other installations' rows are ignored. */
export const selectOwnApps = createSelector(
  [rowSlices.guardedApps.selectAll, selectInstallationId],
  (apps, installationId) =>
    apps
      .filter((app) => app.installationId === installationId)
      .sort((first, second) => first.createdAt - second.createdAt),
);

export const selectEnabledApps = createSelector([selectOwnApps], (apps) =>
  apps.filter((app) => app.enabled),
);

export function selectGuardState(state: RootState): GuardState {
  const ownApps = selectOwnApps(state);
  return getGuardState({
    status: selectGateStatus(state),
    hasGuardError: selectHasGuardError(state),
    ownApps,
    hasAppsOnOtherInstallations: rowSlices.guardedApps.selectAll(state).length > ownApps.length,
    now: selectNow(state),
  });
}
