import { createSelector } from "@reduxjs/toolkit";

import type { PrayerFocus, PrayerSession } from "contracts/content";
import { getRequestQueue } from "src/domain/prayer/prayerRequests";
import { getBundledSession, getDailyFocus } from "src/domain/prayer/prayerSessions";
import { selectToday } from "src/redux/device/deviceSlice";
import type { RootState } from "src/redux/rootReducer";
import { rowSlices } from "src/redux/rows/rowSlices";

export const selectDailyFocus = (state: RootState): PrayerFocus =>
  getDailyFocus(selectToday(state));

/** The bundled 2-minute session of today's focus. */
export const selectDailyShortSession = (state: RootState): PrayerSession =>
  getBundledSession(selectDailyFocus(state), 2);

export const selectRequestQueue = createSelector(
  [rowSlices.prayerRequests.selectAll],
  getRequestQueue,
);
