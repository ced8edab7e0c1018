import type { GateEvent } from "contracts/rows";
import { DAY_MS } from "contracts/timeZones";
import { DAYS_PER_WEEK } from "src/domain/gate/weeklyReview";
import type { AppThunk } from "src/redux/storeTypes";

/** Two weeks, and one more day for a DST transition. */
const REVIEW_DURATION_MS = (2 * DAYS_PER_WEEK + 1) * DAY_MS;

export function readReviewEvents(): AppThunk<Promise<GateEvent[]>> {
  return (_dispatch, _getState, { clock, database }) =>
    database.gateEvents.readRange(clock.now() - REVIEW_DURATION_MS, clock.now());
}
