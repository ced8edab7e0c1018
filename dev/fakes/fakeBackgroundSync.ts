import type { BackgroundSync } from "src/services/backgroundSync/BackgroundSync";

export interface FakeBackgroundSync extends BackgroundSync {
  isRegistered(): boolean;
}

export function createFakeBackgroundSync(): FakeBackgroundSync {
  let isRegistered = false;
  return {
    isRegistered: () => isRegistered,
    register() {
      isRegistered = true;
      return Promise.resolve();
    },
    unregister() {
      isRegistered = false;
      return Promise.resolve();
    },
  };
}
