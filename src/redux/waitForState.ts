import type { RootState } from "src/redux/rootReducer";
import { addAppListener, type AppThunk } from "src/redux/storeTypes";

/** Resolves once `isExpected` is true of the state, which may be at once. */
export function waitForState(isExpected: (state: RootState) => boolean): AppThunk {
  return (dispatch, getState) =>
    new Promise((resolve) => {
      if (isExpected(getState())) {
        resolve();
        return;
      }
      dispatch(
        addAppListener({
          predicate: (_action, state) => isExpected(state),
          effect(_action, listenerApi) {
            listenerApi.unsubscribe();
            resolve();
          },
        }),
      );
    });
}
