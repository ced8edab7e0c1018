import { registerRootComponent } from "expo";
import { createElement } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { App } from "src/app/App";
import { createDeviceServices } from "src/app/createDeviceServices";
import { startApp } from "src/app/startApp";
import { syncNow } from "src/redux/sync/syncThunks";
import { defineBackgroundSyncTask } from "src/services/backgroundSync/deviceBackgroundSync";

const runtime = startApp(createDeviceServices());

defineBackgroundSyncTask(() => runtime.runInBackground(syncNow()));

registerRootComponent(() =>
  createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(App, { runtime }),
  ),
);
