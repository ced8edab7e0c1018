import type { Unsubscribe } from "src/services/Unsubscribe";

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
  /** The IANA name of the system's time zone. */
  getTimeZone(): string;
  uses24HourClock(): boolean;
  /** Calls `listener` at the start of every minute. */
  addTickListener(listener: () => void): Unsubscribe;
}
