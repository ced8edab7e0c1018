import { useCallback, useEffect, useState } from "react";

import type { PrayerSession } from "contracts/content";
import { type PlaybackStore, usePlaybackField } from "src/components/PrayerPlayer/playbackStore";
import { useAppDispatch } from "src/hooks/store";
import { useServices } from "src/hooks/useServices";
import { saveRows } from "src/redux/rows/writeRows";

interface PrayerLog {
  logId: string;
  saveLog: () => Promise<void>;
}

/**
 * Saves the log as unfinished whenever a step stops running, so the time already prayed survives
 * the process being killed. The caller saves the final state with `saveLog`.
 */
export function usePrayerLog(
  { id: sessionId, focus }: PrayerSession,
  store: PlaybackStore,
  isRunning: boolean,
): PrayerLog {
  const dispatch = useAppDispatch();
  const { clock, identifiers, logger } = useServices();
  const [logId] = useState(() => identifiers.createUuid());
  const [startedAt] = useState(() => clock.now());
  const stepIndex = usePlaybackField(store, "stepIndex");

  const saveLog = useCallback(() => {
    const { completedSeconds, status } = store.getState();
    const finished = status === "finished";
    return dispatch(
      saveRows("prayerLogs", [
        { id: logId, sessionId, focus, startedAt, completedSeconds, finished },
      ]),
    );
  }, [dispatch, focus, logId, sessionId, startedAt, store]);

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    return () => {
      const { completedSeconds, status } = store.getState();
      if (status === "inProgress" && completedSeconds > 0) {
        saveLog().catch((error: unknown) => logger.logError(error));
      }
    };
  }, [isRunning, logger, saveLog, stepIndex, store]);

  return { logId, saveLog };
}
