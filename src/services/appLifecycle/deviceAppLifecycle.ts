import * as SplashScreen from "expo-splash-screen";
import { AppState, type AppStateStatus, BackHandler } from "react-native";

import type { AppLifecycle, LifecycleState } from "src/services/appLifecycle/AppLifecycle";

function toLifecycleState(status: AppStateStatus): LifecycleState {
  return status === "active" || status === "inactive" ? status : "background";
}

export function createDeviceAppLifecycle(): AppLifecycle {
  void SplashScreen.preventAutoHideAsync();

  return {
    getState: () => toLifecycleState(AppState.currentState),
    addStateListener(listener) {
      const subscription = AppState.addEventListener("change", (status) =>
        listener(toLifecycleState(status)),
      );
      return () => subscription.remove();
    },
    addBackListener(listener) {
      const subscription = BackHandler.addEventListener("hardwareBackPress", listener);
      return () => subscription.remove();
    },
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
