import { rowSlices } from "src/redux/rows/rowSlices";
import { deleteRows, saveRows } from "src/redux/rows/writeRows";
import type { AppThunk } from "src/redux/storeTypes";

export function toggleSavedVerse(referenceId: string): AppThunk {
  return async (dispatch, getState, { clock, haptics }) => {
    if (rowSlices.savedVerses.selectById(getState(), referenceId)) {
      await dispatch(deleteRows("savedVerses", [referenceId]));
    } else {
      await dispatch(saveRows("savedVerses", [{ id: referenceId, savedAt: clock.now() }]));
      haptics.playSuccess();
    }
  };
}
