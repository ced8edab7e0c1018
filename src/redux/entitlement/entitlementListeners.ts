import { isForegroundAction } from "src/redux/device/deviceSlice";
import { loadEntitlement, refreshEntitlement } from "src/redux/entitlement/entitlementThunks";
import { firstFrameRendered } from "src/redux/launch/launchSlice";
import { addAppListener, type AppThunk } from "src/redux/storeTypes";
import type { Unsubscribe } from "src/services/Unsubscribe";

export function startEntitlementListeners(): AppThunk<Unsubscribe[]> {
  return (dispatch) => [
    dispatch(
      addAppListener({
        actionCreator: firstFrameRendered,
        effect: () => dispatch(loadEntitlement()),
      }),
    ),
    dispatch(
      addAppListener({
        predicate: isForegroundAction,
        effect: () => dispatch(refreshEntitlement()),
      }),
    ),
  ];
}
