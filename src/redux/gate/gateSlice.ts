import { createAction, createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Verse } from "contracts/content";
import type { GuardedApp } from "contracts/rows";
import { getGateStats } from "src/domain/gate/gateStats";
import type { GateTiming } from "src/domain/gate/gateTiming";
import { lifecycleChanged, selectTimeZone, selectToday } from "src/redux/device/deviceSlice";
import type { RootState } from "src/redux/rootReducer";
import { rowSlices } from "src/redux/rows/rowSlices";

export interface GateContent {
  verse: Verse;
  prayer: string;
  /** A prayer request that replaces `prayer`. */
  prayerRequestId: string | null;
}

export interface OpenGate extends GateContent {
  requestId: string;
  /** A practice gate has no native request, and records and unlocks nothing. */
  isPractice: boolean;
  /** Null for a practice gate, and if the request names an app that has no row. */
  app: GuardedApp | null;
  timing: GateTiming;
}

type GatePhase =
  | { name: "choosing" }
  | { name: "resolving" }
  | { name: "failed" }
  | { name: "closing"; unlockSeconds: number };

interface GateState {
  openGate: OpenGate | null;
  phase: GatePhase;
  previousContent: GateContent | null;
  /** Whether outcomes are still in the native queue because they could not be stored. */
  hasImportError: boolean;
}

const initialState: GateState = {
  openGate: null,
  phase: { name: "choosing" },
  previousContent: null,
  hasImportError: false,
};

const gateSlice = createSlice({
  name: "gate",
  initialState,
  reducers: {
    gateOpened(state, { payload: gate }: PayloadAction<OpenGate>) {
      state.openGate = gate;
      state.phase = { name: "choosing" };
      state.previousContent = gate;
    },
    gatePhaseChanged(state, action: PayloadAction<GatePhase>) {
      state.phase = action.payload;
    },
    gateClosed(state) {
      state.openGate = null;
    },
    gateEventImportFinished(state, action: PayloadAction<{ hasError: boolean }>) {
      state.hasImportError = action.payload.hasError;
    },
  },
  extraReducers(builder) {
    builder.addCase(lifecycleChanged, (state, action) => {
      if (action.payload === "background" && state.phase.name === "closing") {
        state.openGate = null;
      }
    });
  },
});

export const gateReducer = gateSlice.reducer;
export const { gateClosed, gateEventImportFinished, gateOpened, gatePhaseChanged } =
  gateSlice.actions;

/** The native guard reported a change of its pending request or of its event queue. */
export const nativeGateChanged = createAction("gate/nativeGateChanged");

export const selectOpenGate = (state: RootState): OpenGate | null => state.gate.openGate;
export const selectIsGateOpen = (state: RootState): boolean => state.gate.openGate !== null;
export const selectGatePhase = (state: RootState): GatePhase => state.gate.phase;
export const selectHasGateImportError = (state: RootState): boolean => state.gate.hasImportError;

export const selectIsAwaitingChoice = ({ gate }: RootState): boolean =>
  gate.phase.name === "choosing" || gate.phase.name === "failed";

export const selectTodayGateStats = createSelector(
  [rowSlices.gateEvents.selectAll, selectToday, selectTimeZone],
  getGateStats,
);
