import { useEffect, useState } from "react";

import { getUtcOffsetMs } from "contracts/timeZones";
import type { Clock } from "src/services/clock/Clock";

function readLocalTime(clock: Clock): string {
  const now = clock.now();
  return new Date(now + getUtcOffsetMs(now, clock.getTimeZone())).toISOString().slice(0, 16);
}

/** Returns the phone's local time as `YYYY-MM-DDTHH:mm`. */
export function useSimulatedTime(clock: Clock): string {
  const [localTime, setLocalTime] = useState(() => readLocalTime(clock));
  useEffect(() => clock.addTickListener(() => setLocalTime(readLocalTime(clock))), [clock]);
  return localTime;
}
