import type { GateOutcome } from "contracts/rows";
import { chooseGatePrayer, chooseGateVerse } from "src/domain/gateContent";
import type { GateTiming } from "src/domain/gateTiming";
import { readClock } from "src/redux/device/deviceListeners";
import { selectLocalHour } from "src/redux/device/deviceSlice";
import {
  gateClosed,
  type GateContent,
  gateOpened,
  gatePhaseChanged,
  selectIsAwaitingChoice,
  selectOpenGate,
} from "src/redux/gate/gateSlice";
import type { RootState } from "src/redux/rootReducer";
import { rowSlices } from "src/redux/rows/rowSlices";
import { selectSettings, selectTranslation } from "src/redux/settings/settingsSlice";
import type { AppThunk } from "src/redux/storeTypes";
import type { GateRequest } from "src/services/gateGuard/GateGuard";

const SECONDS_PER_MINUTE = 60;

function chooseGateContent(state: RootState, seed: string): GateContent {
  const { previousContent } = state.gate;
  const recentVerseIds = [...rowSlices.gateEvents.selectAll(state)]
    .sort((first, second) => second.shownAt - first.shownAt)
    .map(({ verseId }) => verseId);
  if (previousContent) {
    recentVerseIds.unshift(previousContent.verse.id);
  }
  return {
    verse: chooseGateVerse(seed, selectTranslation(state), recentVerseIds),
    prayer: chooseGatePrayer(seed, selectLocalHour(state), previousContent?.prayer),
  };
}

function openRequestedGate({ requestId, guardedAppId }: GateRequest): AppThunk<void> {
  return (dispatch, getState) => {
    dispatch(readClock());
    const state = getState();
    const app = rowSlices.guardedApps.selectById(state, guardedAppId);
    dispatch(
      gateOpened({
        ...chooseGateContent(state, requestId),
        requestId,
        isPractice: false,
        app: app ?? null,
        timing: app ?? selectSettings(state).defaultGateTiming,
      }),
    );
  };
}

export function openPracticeGate(timing: GateTiming): AppThunk<void> {
  return (dispatch, getState, { identifiers }) => {
    const requestId = identifiers.createUuid();
    const content = chooseGateContent(getState(), requestId);
    dispatch(gateOpened({ ...content, requestId, isPractice: true, app: null, timing }));
  };
}

/** Opens the Gate for the native guard's pending request, or closes it if the request expired. */
export function refreshPendingRequest(): AppThunk {
  return async (dispatch, getState, { gateGuard }) => {
    const request = await gateGuard.getPendingRequest();
    const gate = selectOpenGate(getState());
    if (request && request.requestId !== gate?.requestId) {
      dispatch(openRequestedGate(request));
    } else if (!request && gate?.isPractice === false && selectIsAwaitingChoice(getState())) {
      dispatch(gateClosed());
    }
  };
}

/** Ignores every call after the first for one request, unless the first failed. */
export function resolveGate(outcome: GateOutcome, waitedSeconds: number): AppThunk {
  return async (dispatch, getState, { appLifecycle, gateGuard, logger }) => {
    const gate = selectOpenGate(getState());
    if (!gate || !selectIsAwaitingChoice(getState())) {
      return;
    }
    const isCurrentGate = (): boolean => selectOpenGate(getState()) === gate;
    const isContinued = outcome === "continued";

    if (!gate.isPractice) {
      dispatch(gatePhaseChanged({ name: "resolving" }));
      try {
        // The guard queues the outcome, so it survives a failed write or the app being killed.
        await gateGuard.resolveRequest(gate.requestId, {
          outcome,
          unlockSeconds: isContinued ? gate.timing.unlockWindowMin * SECONDS_PER_MINUTE : 0,
          destination: isContinued ? "guardedApp" : "launcher",
          verseId: gate.verse.id,
          waitedSeconds,
        });
      } catch (error) {
        logger.logError(error);
        if (isCurrentGate()) {
          dispatch(gatePhaseChanged({ name: "failed" }));
        }
        return;
      }
    }

    if (isCurrentGate()) {
      const hasLeft = outcome === "dismissed" || appLifecycle.getState() === "background";
      dispatch(hasLeft ? gateClosed() : gatePhaseChanged({ name: "closing", outcome }));
    }
  };
}
