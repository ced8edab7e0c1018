import { useEffect, useMemo, useState } from "react";

import type { GateEvent } from "contracts/rows";
import { buildWeeklyReview, type WeeklyReview } from "src/domain/gate/weeklyReview";
import { useAppDispatch, useAppSelector } from "src/hooks/store";
import { useServices } from "src/hooks/useServices";
import { selectTimeZone, selectToday } from "src/redux/device/deviceSlice";
import { readReviewEvents } from "src/redux/gate/readReviewEvents";
import { loadDeferredTables } from "src/redux/rows/loadRows";
import { rowSlices } from "src/redux/rows/rowSlices";

interface WeeklyReviewResult {
  /** Null while loading and after a failure. */
  review: WeeklyReview | null;
  hasFailed: boolean;
  retryLoad: () => void;
}

export function useWeeklyReview(): WeeklyReviewResult {
  const dispatch = useAppDispatch();
  const { logger } = useServices();
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);
  const recentEvents = useAppSelector(rowSlices.gateEvents.selectAll);
  const logs = useAppSelector(rowSlices.prayerLogs.selectAll);
  const logStatus = useAppSelector(rowSlices.prayerLogs.selectLoadStatus);
  const [events, setEvents] = useState<GateEvent[] | null>(null);
  const [hasReadFailed, setHasReadFailed] = useState(false);

  // `recentEvents` is a dependency so that a new gate event is read too.
  useEffect(() => {
    if (!hasReadFailed) {
      dispatch(readReviewEvents()).then(setEvents, (error: unknown) => {
        logger.logError(error);
        setHasReadFailed(true);
      });
    }
  }, [dispatch, hasReadFailed, logger, recentEvents]);

  const review = useMemo(
    () =>
      events && logStatus === "loaded" && !hasReadFailed
        ? buildWeeklyReview({ events, logs, timeZone }, today)
        : null,
    [events, hasReadFailed, logs, logStatus, timeZone, today],
  );

  return {
    review,
    hasFailed: hasReadFailed || logStatus === "failed",
    retryLoad() {
      setHasReadFailed(false);
      void dispatch(loadDeferredTables());
    },
  };
}
