import { useEffect, useId } from "react";

import type { PlaybackStore } from "src/components/PrayerPlayer/playbackStore";
import { useServices } from "src/hooks/useServices";

const TICK_INTERVAL_MS = 1000;

/** Advances the playback and keeps the screen on while `isRunning`. */
export function usePlaybackTimer(store: PlaybackStore, isRunning: boolean): void {
  const { keepAwake, logger } = useServices();
  const keepAwakeTag = useId();

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const logError = (error: unknown): void => logger.logError(error);
    keepAwake.activate(keepAwakeTag).catch(logError);
    // Ticks are counted instead of comparing clock times, so a clock change adds no seconds.
    const intervalId = setInterval(
      () => store.dispatch({ type: "secondElapsed" }),
      TICK_INTERVAL_MS,
    );
    return () => {
      clearInterval(intervalId);
      keepAwake.deactivate(keepAwakeTag).catch(logError);
    };
  }, [isRunning, keepAwake, keepAwakeTag, logger, store]);
}
