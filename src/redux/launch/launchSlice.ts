import { createAction, createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { RootState } from "src/redux/rootReducer";

export type LaunchStatus = "loading" | "ready" | "failed" | "newerFormat";

interface LaunchState {
  status: LaunchStatus;
  /** Empty until the status is `ready`. */
  installationId: string;
  /** The storage keys whose values failed validation since the launch. */
  invalidKeys: Record<string, true>;
  /** The number of times that the local data was cleared in this process. */
  clearCount: number;
}

const initialState: LaunchState = {
  status: "loading",
  installationId: "",
  invalidKeys: {},
  clearCount: 0,
};

/** Resets every slice except `auth` and `device`. Dispatch `launchApp` afterwards. */
export const localDataCleared = createAction("launch/localDataCleared");

const launchSlice = createSlice({
  name: "launch",
  initialState,
  reducers: {
    installationIdRead(state, action: PayloadAction<string>) {
      state.installationId = action.payload;
    },
    launchSucceeded(state) {
      state.status = "ready";
    },
    launchFailed(state, action: PayloadAction<"failed" | "newerFormat">) {
      state.status = action.payload;
    },
    invalidValueFound(state, action: PayloadAction<string>) {
      state.invalidKeys[action.payload] = true;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(localDataCleared, ({ clearCount }) => ({
      ...initialState,
      clearCount: clearCount + 1,
    })),
});

export const launchReducer = launchSlice.reducer;
export const { installationIdRead, invalidValueFound, launchFailed, launchSucceeded } =
  launchSlice.actions;

/** Starts the work that Home and the Gate do not wait for. */
export const firstFrameRendered = createAction("launch/firstFrameRendered");

export const selectLaunchStatus = (state: RootState): LaunchStatus => state.launch.status;
export const selectIsLaunched = (state: RootState): boolean => state.launch.status === "ready";
export const selectClearCount = (state: RootState): number => state.launch.clearCount;
export const selectInstallationId = (state: RootState): string => state.launch.installationId;

export const selectInvalidKeys = createSelector(
  [(state: RootState) => state.launch.invalidKeys],
  (invalidKeys) => Object.keys(invalidKeys),
);

export const selectUnacknowledgedInvalidKeys = createSelector(
  [selectInvalidKeys, (state: RootState) => state.settings.acknowledgedInvalidKeys],
  (invalidKeys, acknowledgedKeys) => invalidKeys.filter((key) => !acknowledgedKeys.includes(key)),
);
