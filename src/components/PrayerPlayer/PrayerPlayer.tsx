import { type ReactElement, useEffect, useEffectEvent, useState } from "react";

import type { PrayerSession } from "contracts/content";
import { createPlaybackStore, usePlaybackField } from "src/components/PrayerPlayer/playbackStore";
import { PlayerControls } from "src/components/PrayerPlayer/PlayerControls";
import { PlayerHeader } from "src/components/PrayerPlayer/PlayerHeader";
import { PlayerStep } from "src/components/PrayerPlayer/PlayerStep";
import { PrayerScene } from "src/components/PrayerPlayer/PrayerScene";
import { SaveFailure } from "src/components/PrayerPlayer/SaveFailure";
import { usePause } from "src/components/PrayerPlayer/usePause";
import { usePlaybackTimer } from "src/components/PrayerPlayer/usePlaybackTimer";
import { usePrayerLog } from "src/components/PrayerPlayer/usePrayerLog";
import { getStep } from "src/domain/prayer/prayerPlayback";
import { useAppSelector } from "src/hooks/store";
import { useAsyncAction } from "src/hooks/useAsyncAction";
import { useBackHandler } from "src/hooks/useBackHandler";
import { useServices } from "src/hooks/useServices";
import { selectIsAppActive, selectIsAppInBackground } from "src/redux/device/deviceSlice";

export interface PrayerResult {
  /** Null if the log could not be saved and the user chose to continue. */
  logId: string | null;
  finished: boolean;
  completedSeconds: number;
}

interface Props {
  /** Read once, at mount. */
  session: PrayerSession;
  /** Whether another screen or the Gate hides the player, which pauses it. */
  isCovered?: boolean;
  /** Called after the last step, End or Android's Back, once the PrayerSessionLog is saved. */
  onFinish: (result: PrayerResult) => void;
}

/** Plays `session` full screen from the moment it mounts. It does not navigate. */
export function PrayerPlayer({ isCovered = false, onFinish, ...props }: Props): ReactElement {
  const { haptics } = useServices();
  const [session] = useState(props.session);
  const [store] = useState(() => createPlaybackStore(session.steps));
  const status = usePlaybackField(store, "status");
  const stepIndex = usePlaybackField(store, "stepIndex");
  const isAppActive = useAppSelector(selectIsAppActive);
  const isAppInBackground = useAppSelector(selectIsAppInBackground);
  const { isPaused, togglePause } = usePause(isCovered || isAppInBackground);
  // A system prompt makes the app inactive, which stops the timer only until the prompt closes.
  const isRunning = status === "inProgress" && !isPaused && isAppActive;
  const { logId, saveLog } = usePrayerLog(session, store, isRunning);
  usePlaybackTimer(store, isRunning);

  function reportResult(savedLogId: string | null): void {
    const { completedSeconds } = store.getState();
    onFinish({ logId: savedLogId, finished: status === "finished", completedSeconds });
  }

  const finalSave = useAsyncAction(async () => {
    await saveLog();
    haptics.playSuccess();
    reportResult(logId);
  });
  const startFinalSave = useEffectEvent(finalSave.run);

  useEffect(() => {
    if (status !== "inProgress") {
      startFinalSave();
    }
  }, [status]);

  function endSession(): void {
    if (finalSave.hasFailed) {
      reportResult(null);
    } else {
      store.dispatch({ type: "sessionEnded" });
    }
  }

  useBackHandler(endSession);

  const stepLabel = `Step ${stepIndex + 1} of ${session.steps.length}`;

  return (
    <PrayerScene
      focus={session.focus}
      header={<PlayerHeader session={session} onEnd={endSession} />}
    >
      <PlayerStep
        key={stepIndex}
        step={getStep(session.steps, stepIndex)}
        caption={isPaused ? `${stepLabel} · Paused` : stepLabel}
        isRunning={isRunning}
      />
      {finalSave.hasFailed ? (
        <SaveFailure onRetry={finalSave.run} onContinue={endSession} />
      ) : (
        <PlayerControls
          steps={session.steps}
          store={store}
          isPaused={isPaused}
          onTogglePause={togglePause}
        />
      )}
    </PrayerScene>
  );
}
