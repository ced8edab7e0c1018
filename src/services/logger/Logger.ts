export interface Logger {
  /** Writes to the device's log only; nothing is sent anywhere. */
  logError(error: unknown): void;
}
