import type { Unsubscribe } from "src/services/Unsubscribe";

export interface Links {
  openUrl(url: string): Promise<void>;
  /** Opens Doorpost's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** Resolves with the URL that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  addUrlListener(listener: (url: string) => void): Unsubscribe;
}
