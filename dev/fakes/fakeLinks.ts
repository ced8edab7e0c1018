import type { SystemUi } from "dev/fakes/SystemUi";
import type { Links } from "src/services/links/Links";

export interface FakeLinks extends Links {
  /** Opens `url` in the app; with no listener, it becomes the URL of the next launch. */
  deliverUrl(url: string): void;
}

export function createFakeLinks(systemUi: SystemUi): FakeLinks {
  const listeners = new Set<(url: string) => void>();
  let initialUrl: string | null = null;

  return {
    deliverUrl(url) {
      initialUrl = listeners.size === 0 ? url : null;
      for (const listener of listeners) {
        listener(url);
      }
    },
    async openUrl(url) {
      await systemUi.showPrompt({
        title: "Browser",
        message: url,
        confirmTitle: "Back to Doorpost",
      });
    },
    async openAppSettings() {
      await systemUi.showPrompt({
        title: "System settings",
        message: "Change Doorpost’s permissions in the simulator panel.",
        confirmTitle: "Back to Doorpost",
      });
    },
    getInitialUrl: () => Promise.resolve(initialUrl),
    addUrlListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
