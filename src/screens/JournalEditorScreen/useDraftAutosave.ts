import debounce from "lodash.debounce";
import { useEffect, useMemo, useState } from "react";

import { hasChanges, type JournalDraft } from "src/domain/journal/journalDrafts";
import { useAppDispatch } from "src/hooks/store";
import { useServices } from "src/hooks/useServices";
import { removeJournalDraft, storeJournalDraft } from "src/redux/journal/journalDraftThunks";

const AUTOSAVE_DELAY_MS = 400;
const AUTOSAVE_MAX_WAIT_MS = 2000;

interface DraftAutosave {
  schedule: (draft: JournalDraft) => void;
  /** Enqueues the scheduled write now, ahead of any later storage task. */
  flush: () => void;
  hasFailed: boolean;
}

export function useDraftAutosave(): DraftAutosave {
  const dispatch = useAppDispatch();
  const { appLifecycle, logger } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  const schedule = useMemo(() => {
    function writeDraft(draft: JournalDraft): void {
      dispatch(hasChanges(draft) ? storeJournalDraft(draft) : removeJournalDraft(draft.id)).then(
        () => setHasFailed(false),
        (error: unknown) => {
          logger.logError(error);
          setHasFailed(true);
        },
      );
    }
    return debounce(writeDraft, AUTOSAVE_DELAY_MS, { maxWait: AUTOSAVE_MAX_WAIT_MS });
  }, [dispatch, logger]);

  // The system may kill the app in the background before the timer fires.
  useEffect(() => appLifecycle.addStateListener(() => schedule.flush()), [appLifecycle, schedule]);

  return { schedule, flush: () => schedule.flush(), hasFailed };
}
