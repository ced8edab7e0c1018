import { useEffect, useState } from "react";

import { getLocalDate } from "contracts/timeZones";
import { formatLocalTime } from "dev/simulator/formatLocalTime";
import type { Clock } from "src/services/clock/Clock";

interface LocalDateTime {
  /** `YYYY-MM-DD` */
  date: string;
  /** `HH:mm` */
  time: string;
}

function readLocalDateTime(clock: Clock): LocalDateTime {
  const now = clock.now();
  const timeZone = clock.getTimeZone();
  return { date: getLocalDate(now, timeZone), time: formatLocalTime(now, timeZone) };
}

export function useSimulatedTime(clock: Clock): LocalDateTime {
  const [dateTime, setDateTime] = useState(() => readLocalDateTime(clock));
  useEffect(() => clock.addTickListener(() => setDateTime(readLocalDateTime(clock))), [clock]);
  return dateTime;
}
