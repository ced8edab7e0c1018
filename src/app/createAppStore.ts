import { configureStore, createListenerMiddleware, type Store } from "@reduxjs/toolkit";

import { invalidValueFound } from "src/redux/launch/launchSlice";
import { rootReducer, type RootState } from "src/redux/rootReducer";
import { applyRowChanges } from "src/redux/rows/loadRows";
import type { AppDispatch, Dependencies } from "src/redux/storeTypes";
import { createTaskQueue } from "src/services/concurrency/taskQueue";
import { createDatabase } from "src/services/database/Database";
import type { Services } from "src/services/Services";

export type AppStore = Omit<Store<RootState>, "dispatch"> & { dispatch: AppDispatch };

export function createAppStore(services: Services): AppStore {
  const database = createDatabase(services.storage, services.clock, {
    onRowsChanged: (table, changes) => store.dispatch(applyRowChanges(table, changes)),
    onInvalidValue: (key) => store.dispatch(invalidValueFound(key)),
  });
  const dependencies: Dependencies = {
    ...services,
    database,
    enqueueEntitlementTask: createTaskQueue(),
  };
  const listenerMiddleware = createListenerMiddleware({
    extra: dependencies,
    onError: (error) => services.logger.logError(error),
  });

  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both development checks walk every row on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listenerMiddleware.middleware),
  });
  return store;
}
