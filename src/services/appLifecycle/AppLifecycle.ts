import type { Unsubscribe } from "src/services/Unsubscribe";

/** `inactive` exists on iOS: the app switcher, Control Center or a system prompt covers the app. */
export type LifecycleState = "active" | "inactive" | "background";

export interface AppLifecycle {
  getState(): LifecycleState;
  addStateListener(listener: (state: LifecycleState) => void): Unsubscribe;
  /** Android's Back. The newest listener is called first and returns true to consume the press. */
  addBackListener(listener: () => boolean): Unsubscribe;
  hideSplashScreen(): void;
}
