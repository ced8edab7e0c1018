import { createSlice, type PayloadAction, type UnknownAction } from "@reduxjs/toolkit";

import { getLocalDate } from "contracts/timeZones";
import type { HourFormat } from "src/domain/formatting";
import { getDayIndex, getLocalHour, getTimeOfDay, type TimeOfDay } from "src/domain/localTime";
import type { RootState } from "src/redux/rootReducer";
import type { LifecycleState } from "src/services/appLifecycle/AppLifecycle";

interface ClockReading {
  /** Updated once a minute, for display. Thunks read the exact time from the Clock service. */
  now: number;
  timeZone: string;
  hourFormat: HourFormat;
}

interface DeviceState {
  clock: ClockReading;
  lifecycleState: LifecycleState;
  isOnline: boolean;
}

const initialState: DeviceState = {
  clock: { now: 0, timeZone: "UTC", hourFormat: "12-hour" },
  lifecycleState: "active",
  isOnline: true,
};

const deviceSlice = createSlice({
  name: "device",
  initialState,
  reducers: {
    clockRead(state, action: PayloadAction<ClockReading>) {
      state.clock = action.payload;
    },
    lifecycleChanged(state, action: PayloadAction<LifecycleState>) {
      state.lifecycleState = action.payload;
    },
    networkChanged(state, action: PayloadAction<{ isOnline: boolean }>) {
      state.isOnline = action.payload.isOnline;
    },
  },
});

export const deviceReducer = deviceSlice.reducer;
export const { clockRead, lifecycleChanged, networkChanged } = deviceSlice.actions;

export function isForegroundAction(action: UnknownAction): boolean {
  return lifecycleChanged.match(action) && action.payload === "active";
}

export function isOnlineAction(action: UnknownAction): boolean {
  return networkChanged.match(action) && action.payload.isOnline;
}

export const selectNow = (state: RootState): number => state.device.clock.now;
export const selectTimeZone = (state: RootState): string => state.device.clock.timeZone;
export const selectHourFormat = (state: RootState): HourFormat => state.device.clock.hourFormat;
export const selectIsOnline = (state: RootState): boolean => state.device.isOnline;
export const selectIsAppActive = (state: RootState): boolean =>
  state.device.lifecycleState === "active";
export const selectIsAppInBackground = (state: RootState): boolean =>
  state.device.lifecycleState === "background";

/** The local calendar date, `YYYY-MM-DD`. */
export const selectToday = (state: RootState): string =>
  getLocalDate(selectNow(state), selectTimeZone(state));
export const selectDayIndex = (state: RootState): number => getDayIndex(selectToday(state));
export const selectLocalHour = (state: RootState): number =>
  getLocalHour(selectNow(state), selectTimeZone(state));
export const selectTimeOfDay = (state: RootState): TimeOfDay =>
  getTimeOfDay(selectLocalHour(state));
