import { useState } from "react";

import { useAppDispatch } from "src/hooks/store";
import { type AsyncAction, useAsyncAction } from "src/hooks/useAsyncAction";
import { unlockJournal } from "src/redux/journalLock/journalLockThunks";
import { exportData } from "src/redux/localData/exportData";

export interface ExportAction extends AsyncAction<[]> {
  /** Whether the latest file holds rows that could not be read. */
  hasUnreadableValues: boolean;
}

export function useExport(): ExportAction {
  const dispatch = useAppDispatch();
  const [result, setResult] = useState({ hasUnreadableValues: false });
  const action = useAsyncAction(async () => {
    if (await dispatch(unlockJournal())) {
      setResult(await dispatch(exportData()));
    }
  });
  return { ...action, ...result };
}
