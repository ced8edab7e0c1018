import { selectSettings } from "src/redux/settings/settingsSlice";
import { addAppListener, type AppThunk } from "src/redux/storeTypes";
import type { Unsubscribe } from "src/services/Unsubscribe";

export function startSettingsListeners(): AppThunk<Unsubscribe[]> {
  return (dispatch, getState, { appearance }) => [
    dispatch(
      addAppListener({
        predicate: (_action, state, previousState) =>
          selectSettings(state).theme !== selectSettings(previousState).theme,
        effect: () => appearance.setTheme(selectSettings(getState()).theme),
      }),
    ),
  ];
}
