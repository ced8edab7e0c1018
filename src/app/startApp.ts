import { type AppStore, createAppStore } from "src/app/createAppStore";
import { startListeners } from "src/app/startListeners";
import { launchApp } from "src/redux/launch/launchApp";
import { selectIsLaunched } from "src/redux/launch/launchSlice";
import { extendReminderPlan } from "src/redux/reminders/reminderThunks";
import type { AppThunk } from "src/redux/storeTypes";
import type { Services } from "src/services/Services";
import type { Unsubscribe } from "src/services/Unsubscribe";

export interface AppRuntime {
  services: Services;
  store: AppStore;
  /**
   * Runs `thunk` after the launch, for an event that the operating system delivers without a
   * screen. `firstFrameRendered` may never fire, so `thunk` loads the deferred tables that it needs.
   */
  runInBackground: (thunk: AppThunk) => Promise<void>;
  stopListeners: Unsubscribe;
}

/**
 * Creates the store and launches the app, with or without a React tree. Call it once per process:
 * two databases on one storage would overwrite each other's changes.
 */
export function startApp(services: Services): AppRuntime {
  const store = createAppStore(services);
  const stopListeners = startListeners(store.dispatch);
  const launch = store.dispatch(launchApp());

  async function runInBackground(thunk: AppThunk): Promise<void> {
    await launch;
    if (selectIsLaunched(store.getState())) {
      await store.dispatch(thunk);
    }
  }

  services.reminderScheduler.setDeliveryHandler(() => runInBackground(extendReminderPlan()));

  return { services, store, stopListeners, runInBackground };
}
