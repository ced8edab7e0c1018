import {
  chooseGatePrayer,
  chooseGateVerse,
  choosePrayerRequest,
} from "src/domain/gate/gateContent";
import type { GateTiming } from "src/domain/gate/gateTiming";
import { getAppRowId } from "src/domain/gate/unlockWindows";
import { selectLocalHour } from "src/redux/device/deviceSlice";
import { readClock } from "src/redux/device/readClock";
import {
  gateClosed,
  type GateContent,
  gateOpened,
  selectIsAwaitingChoice,
  selectOpenGate,
} from "src/redux/gate/gateSlice";
import type { RootState } from "src/redux/rootReducer";
import { rowSlices } from "src/redux/rows/rowSlices";
import { selectSettings } from "src/redux/settings/settingsSlice";
import type { AppThunk } from "src/redux/storeTypes";
import type { GateRequest } from "src/services/gateGuard/GateGuard";

function chooseGateContent(state: RootState, seed: string): GateContent {
  const { previousContent } = state.gate;
  const { translation, showsPrayerRequestsAtGate } = selectSettings(state);
  const prayerRequests = showsPrayerRequestsAtGate ? rowSlices.prayerRequests.selectAll(state) : [];
  const recentVerseIds = [...rowSlices.gateEvents.selectAll(state)]
    .sort((first, second) => second.shownAt - first.shownAt)
    .map(({ verseId }) => verseId);
  if (previousContent) {
    recentVerseIds.unshift(previousContent.verse.id);
  }
  return {
    verse: chooseGateVerse(seed, translation, recentVerseIds),
    prayer: chooseGatePrayer(seed, selectLocalHour(state), previousContent?.prayer),
    prayerRequestId: choosePrayerRequest(seed, prayerRequests)?.id ?? null,
  };
}

function openRequestedGate({ requestId, guardedAppId }: GateRequest): AppThunk<void> {
  return (dispatch, getState) => {
    dispatch(readClock());
    const state = getState();
    const app = rowSlices.guardedApps.selectById(state, getAppRowId(guardedAppId));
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
