import { useEffect, useState } from "react";

import type { PrayerRequest } from "contracts/rows";
import { useAppDispatch, useAppSelector } from "src/hooks/store";
import { selectIsJournalHidden } from "src/redux/journalLock/journalLockSlice";
import { selectRequestQueue } from "src/redux/prayer/prayerSelectors";
import { markRequestsPrayed } from "src/redux/prayer/prayerThunks";

/** A request that is visible for less than this keeps its position in the queue. */
const MIN_VISIBLE_MS = 3000;

/** Returns the first `requestCount` requests of the queue as it was at mount. */
export function useStepRequests(
  requestCount: number,
  isRunning: boolean,
): { requests: PrayerRequest[]; areHidden: boolean } {
  const dispatch = useAppDispatch();
  const requestQueue = useAppSelector(selectRequestQueue);
  const areHidden = useAppSelector(selectIsJournalHidden);
  const [requests] = useState(() => requestQueue.slice(0, requestCount));
  const areRequestsVisible = isRunning && !areHidden && requests.length > 0;

  useEffect(() => {
    if (!areRequestsVisible) {
      return;
    }
    const timeoutId = setTimeout(
      () => void dispatch(markRequestsPrayed(requests.map(({ id }) => id))),
      MIN_VISIBLE_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [areRequestsVisible, dispatch, requests]);

  return { requests, areHidden };
}
