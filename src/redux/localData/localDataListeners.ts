import { firstFrameRendered } from "src/redux/launch/launchSlice";
import { addAppListener, type AppThunk } from "src/redux/storeTypes";
import type { Unsubscribe } from "src/services/Unsubscribe";

export function startLocalDataListeners(): AppThunk<Unsubscribe[]> {
  return (dispatch, _getState, { files }) => [
    dispatch(
      addAppListener({
        // An export stays in the cache if the app was killed while the share sheet was open.
        actionCreator: firstFrameRendered,
        effect: () => files.removeStaleFiles(),
      }),
    ),
  ];
}
