import { firstFrameRendered } from "src/redux/launch/launchSlice";
import { loadDeferredTables } from "src/redux/rows/loadRows";
import { addAppListener, type AppThunk } from "src/redux/storeTypes";
import type { Unsubscribe } from "src/services/Unsubscribe";

export function startRowListeners(): AppThunk<Unsubscribe[]> {
  return (dispatch) => [
    dispatch(
      addAppListener({
        actionCreator: firstFrameRendered,
        effect: () => dispatch(loadDeferredTables()),
      }),
    ),
  ];
}
