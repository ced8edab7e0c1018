import type { CreateState, ObservableState } from "dev/fakes/observableState";
import type { Clock } from "src/services/clock/Clock";
import { startMinuteTimer } from "src/services/clock/minuteTimer";

export interface FakeClock extends Clock {
  state: ObservableState<{ offsetMs: number; timeZone: string; uses24HourClock: boolean }>;
  /** Moves the wall clock and notifies tick listeners. No timer fires. */
  skipTime(durationMs: number): void;
}

export function createFakeClock(createState: CreateState, timeZone: string): FakeClock {
  const state = createState("clock", { offsetMs: 0, timeZone, uses24HourClock: false });
  const getNow = (): number => Date.now() + state.get().offsetMs;

  return {
    state,
    skipTime: (durationMs) => state.set({ offsetMs: state.get().offsetMs + durationMs }),
    now: getNow,
    getTimeZone: () => state.get().timeZone,
    uses24HourClock: () => state.get().uses24HourClock,
    addTickListener(listener) {
      const stopTimer = startMinuteTimer(getNow, listener);
      const unsubscribe = state.subscribe(listener);
      return () => {
        stopTimer();
        unsubscribe();
      };
    },
  };
}
