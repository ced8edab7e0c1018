import { loadJournalDrafts } from "src/redux/journal/journalDraftThunks";
import { firstFrameRendered } from "src/redux/launch/launchSlice";
import { addAppListener, type AppThunk } from "src/redux/storeTypes";
import type { Unsubscribe } from "src/services/Unsubscribe";

export function startJournalListeners(): AppThunk<Unsubscribe[]> {
  return (dispatch) => [
    dispatch(
      addAppListener({
        actionCreator: firstFrameRendered,
        effect: () => dispatch(loadJournalDrafts()),
      }),
    ),
  ];
}
