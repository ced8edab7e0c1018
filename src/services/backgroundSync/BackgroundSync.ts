/** The operating system decides when, and whether, a registered task runs. */
export interface BackgroundSync {
  register(): Promise<void>;
  unregister(): Promise<void>;
}
