import type { Unsubscribe } from "src/services/Unsubscribe";

export interface NetworkStatus {
  /** Calls `listener` with the current status, and again after every change. */
  addListener(listener: (isOnline: boolean) => void): Unsubscribe;
}
