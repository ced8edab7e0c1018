import { MINUTE_MS } from "contracts/timeZones";
import type { Unsubscribe } from "src/services/Unsubscribe";

export function startMinuteTimer(getNow: () => number, listener: () => void): Unsubscribe {
  let timeoutId: ReturnType<typeof setTimeout>;

  function scheduleTick(): void {
    timeoutId = setTimeout(
      () => {
        scheduleTick();
        listener();
      },
      MINUTE_MS - (getNow() % MINUTE_MS),
    );
  }

  scheduleTick();
  return () => clearTimeout(timeoutId);
}
