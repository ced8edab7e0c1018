import { getUnlockSeconds } from "src/domain/gate/gatePolicy";
import { readClock } from "src/redux/device/readClock";
import { selectQuietPeriods } from "src/redux/gate/gatePolicySelectors";
import {
  gateClosed,
  gatePhaseChanged,
  selectIsAwaitingChoice,
  selectOpenGate,
} from "src/redux/gate/gateSlice";
import type { AppThunk } from "src/redux/storeTypes";
import { windowGranted } from "src/redux/unlockWindows/unlockWindowsSlice";
import type { GateResolution } from "src/services/gateGuard/GateGuard";

export type GateChoice = "continue" | "putDown" | "prayInstead" | "dismiss";

const RESOLUTIONS: Record<GateChoice, Pick<GateResolution, "outcome" | "destination">> = {
  continue: { outcome: "continued", destination: "guardedApp" },
  putDown: { outcome: "put_down", destination: "launcher" },
  prayInstead: { outcome: "put_down", destination: "doorpost" },
  dismiss: { outcome: "dismissed", destination: "launcher" },
};

/** Resolves with whether `choice` took effect. Only one choice per request does. */
export function resolveGate(choice: GateChoice, waitedSeconds: number): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { appLifecycle, clock, gateGuard, logger }) => {
    const gate = selectOpenGate(getState());
    if (!gate || !selectIsAwaitingChoice(getState())) {
      return false;
    }
    const isCurrentGate = (): boolean => selectOpenGate(getState()) === gate;

    dispatch(gatePhaseChanged({ name: "resolving" }));
    dispatch(readClock());
    const now = clock.now();
    const unlockSeconds =
      choice === "continue"
        ? getUnlockSeconds(gate.timing.unlockWindowMin, selectQuietPeriods(getState()), now)
        : 0;

    if (!gate.isPractice) {
      try {
        // The guard queues the outcome, so it survives a failed write or the app being killed.
        await gateGuard.resolveRequest(gate.requestId, {
          ...RESOLUTIONS[choice],
          unlockSeconds,
          verseId: gate.verse.id,
          waitedSeconds,
        });
      } catch (error) {
        logger.logError(error);
        if (isCurrentGate()) {
          dispatch(gatePhaseChanged({ name: "failed" }));
        }
        return false;
      }
    }

    if (gate.app && unlockSeconds > 0) {
      dispatch(windowGranted({ appId: gate.app.id, grantedAt: now, unlockSeconds }));
    }
    if (isCurrentGate()) {
      const hasClosingScreen =
        (choice === "continue" || choice === "putDown") && appLifecycle.getState() !== "background";
      dispatch(
        hasClosingScreen ? gatePhaseChanged({ name: "closing", unlockSeconds }) : gateClosed(),
      );
    }
    return true;
  };
}
