import {
  createObservableState,
  type ObservableState,
  subscribeToValue,
} from "dev/fakes/observableState";
import type { AppLifecycle, LifecycleState } from "src/services/appLifecycle/AppLifecycle";

export const DOORPOST = "doorpost";
export const LAUNCHER = "launcher";
export const APP_SWITCHER = "appSwitcher";

export interface FakeAppLifecycle extends AppLifecycle {
  /** `foregroundApp` is one of the constants above or a sample app's token. */
  state: ObservableState<{ foregroundApp: string }>;
  showApp(foregroundApp: string): void;
  /** Returns whether a listener consumed the press. */
  pressBack(): boolean;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const state = createObservableState({ foregroundApp: DOORPOST });
  let backListeners: (() => boolean)[] = [];

  function getState(): LifecycleState {
    const { foregroundApp } = state.get();
    if (foregroundApp === DOORPOST) {
      return "active";
    }
    return foregroundApp === APP_SWITCHER ? "inactive" : "background";
  }

  return {
    state,
    showApp: (foregroundApp) => state.set({ foregroundApp }),
    pressBack: () => backListeners.some((listener) => listener()),
    getState,
    addStateListener: (listener) => subscribeToValue(state, getState, listener),
    addBackListener(listener) {
      backListeners = [listener, ...backListeners];
      return () => {
        backListeners = backListeners.filter((candidate) => candidate !== listener);
      };
    },
    hideSplashScreen: () => undefined,
  };
}
