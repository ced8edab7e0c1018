import { useState } from "react";

import type { Settings } from "src/domain/settings";
import { useAppDispatch } from "src/hooks/store";
import { useServices } from "src/hooks/useServices";
import { updateSettings } from "src/redux/settings/settingsThunks";

interface SettingsAutosave {
  /** Also saves the changes of earlier calls that failed. */
  saveChanges: (changes: Partial<Settings>) => void;
  retrySave: () => void;
  hasFailed: boolean;
}

/** Unlike useAsyncAction, it accepts a call during a save, such as a second tap on a stepper. */
export function useSettingsAutosave(): SettingsAutosave {
  const dispatch = useAppDispatch();
  const { logger } = useServices();
  const [unsavedChanges, setUnsavedChanges] = useState<Partial<Settings> | null>(null);

  function saveChanges(changes: Partial<Settings>): void {
    const allChanges = { ...unsavedChanges, ...changes };
    dispatch(updateSettings(allChanges)).then(
      () => setUnsavedChanges(null),
      (error: unknown) => {
        logger.logError(error);
        setUnsavedChanges(allChanges);
      },
    );
  }

  return { saveChanges, retrySave: () => saveChanges({}), hasFailed: unsavedChanges !== null };
}
