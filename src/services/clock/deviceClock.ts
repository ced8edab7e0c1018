import { getCalendars } from "expo-localization";

import type { Clock } from "src/services/clock/Clock";
import { startMinuteTimer } from "src/services/clock/minuteTimer";

export const deviceClock: Clock = {
  now: () => Date.now(),
  getTimeZone: () => getCalendars()[0].timeZone ?? "UTC",
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? false,
  addTickListener: (listener) => startMinuteTimer(Date.now, listener),
};
