import { isForegroundAction } from "src/redux/device/deviceSlice";
import { selectEnabledApps } from "src/redux/guard/guardSlice";
import { configureGuard } from "src/redux/guard/guardThunks";
import { firstFrameRendered, selectIsLaunched } from "src/redux/launch/launchSlice";
import type { RootState } from "src/redux/rootReducer";
import { selectTranslation } from "src/redux/settings/settingsSlice";
import { addAppListener, type AppThunk } from "src/redux/storeTypes";
import { windowsRevoked } from "src/redux/unlockWindows/unlockWindowsSlice";
import type { Unsubscribe } from "src/services/Unsubscribe";

function hasConfigurationChanged(state: RootState, previousState: RootState): boolean {
  return (
    selectEnabledApps(state) !== selectEnabledApps(previousState) ||
    selectTranslation(state) !== selectTranslation(previousState)
  );
}

export function startGuardListeners(): AppThunk<Unsubscribe[]> {
  return (dispatch) => [
    dispatch(
      addAppListener({
        // Before the launch has finished the app list is incomplete and would remove shields.
        predicate: (action, state, previousState) =>
          selectIsLaunched(state) &&
          (firstFrameRendered.match(action) ||
            isForegroundAction(action) ||
            windowsRevoked.match(action) ||
            hasConfigurationChanged(state, previousState)),
        effect: () => dispatch(configureGuard()),
      }),
    ),
  ];
}
