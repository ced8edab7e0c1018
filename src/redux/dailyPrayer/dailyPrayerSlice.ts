import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { selectToday } from "src/redux/device/deviceSlice";
import type { RootState } from "src/redux/rootReducer";

const initialState: { lastPrayedDate: string | null } = { lastPrayedDate: null };

const dailyPrayerSlice = createSlice({
  name: "dailyPrayer",
  initialState,
  reducers: {
    lastPrayedDateChanged(state, action: PayloadAction<string | null>) {
      state.lastPrayedDate = action.payload;
    },
  },
});

export const dailyPrayerReducer = dailyPrayerSlice.reducer;
export const { lastPrayedDateChanged } = dailyPrayerSlice.actions;

export const selectHasPrayedToday = (state: RootState): boolean =>
  state.dailyPrayer.lastPrayedDate === selectToday(state);
