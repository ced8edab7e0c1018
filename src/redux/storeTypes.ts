import { addListener, type Action, type UnknownAction } from "@reduxjs/toolkit";

import type { RootState } from "src/redux/rootReducer";
import type { EnqueueTask } from "src/services/concurrency/taskQueue";
import type { Database } from "src/services/database/Database";
import type { Services } from "src/services/Services";
import type { Unsubscribe } from "src/services/Unsubscribe";

/** The extra argument of every thunk and listener. */
export interface Dependencies extends Services {
  database: Database;
  /** Runs entitlement requests one at a time. */
  enqueueEntitlementTask: EnqueueTask;
}

export interface AppDispatch {
  (action: Action<"listenerMiddleware/add">): Unsubscribe;
  <Result>(thunk: AppThunk<Result>): Result;
  (action: UnknownAction): UnknownAction;
}

export type AppThunk<Result = Promise<void>> = (
  dispatch: AppDispatch,
  getState: () => RootState,
  dependencies: Dependencies,
) => Result;

/** Dispatch the result to start a listener. An error in its effect goes to the Logger. */
export const addAppListener = addListener.withTypes<RootState, AppDispatch, Dependencies>();
