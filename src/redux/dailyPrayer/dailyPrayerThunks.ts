import { calendarDateSchema } from "contracts/fields";
import { lastPrayedDateChanged } from "src/redux/dailyPrayer/dailyPrayerSlice";
import { selectToday } from "src/redux/device/deviceSlice";
import type { AppThunk } from "src/redux/storeTypes";

// Derived from the prayer logs and stored, because the Gate cannot wait for them at a cold start.
const LAST_PRAYED_DATE_DOCUMENT = { name: "lastPrayedDate", schema: calendarDateSchema };

export function loadLastPrayedDate(): AppThunk {
  return async (dispatch, _getState, { database }) => {
    const { value } = await database.documents.read(LAST_PRAYED_DATE_DOCUMENT);
    dispatch(lastPrayedDateChanged(value ?? null));
  };
}

export function markPrayedToday(): AppThunk {
  return (dispatch, getState, { database }) => {
    const today = selectToday(getState());
    dispatch(lastPrayedDateChanged(today));
    return database.documents.write(LAST_PRAYED_DATE_DOCUMENT, today);
  };
}
