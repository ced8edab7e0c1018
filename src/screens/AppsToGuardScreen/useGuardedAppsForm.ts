import { useState } from "react";

import type { GateTiming } from "src/domain/gate/gateTiming";
import {
  applySelection,
  createGuardedAppDraft,
  type GuardedAppDraft,
  hasValidTimings,
  type SelectedApp,
} from "src/domain/guard/guardedAppDrafts";
import { useAppSelector } from "src/hooks/store";
import { selectOwnApps } from "src/redux/guard/guardSlice";
import { selectSettings } from "src/redux/settings/settingsSlice";

interface FormValues {
  drafts: GuardedAppDraft[];
  defaultTiming: GateTiming;
}

export interface GuardedAppsForm extends FormValues {
  hasChanges: boolean;
  isValid: boolean;
  selectApps: (apps: SelectedApp[]) => void;
  updateDraft: (draft: GuardedAppDraft) => void;
  removeDraft: (draft: GuardedAppDraft) => void;
  setDefaultTiming: (timing: GateTiming) => void;
}

export function useGuardedAppsForm(): GuardedAppsForm {
  const savedValues: FormValues = {
    drafts: useAppSelector(selectOwnApps).map((app) => createGuardedAppDraft(app)),
    defaultTiming: useAppSelector(selectSettings).defaultGateTiming,
  };
  const [editedValues, setEditedValues] = useState<FormValues | null>(null);
  const values = editedValues ?? savedValues;
  const { drafts, defaultTiming } = values;

  function setDrafts(nextDrafts: GuardedAppDraft[]): void {
    setEditedValues({ ...values, drafts: nextDrafts });
  }

  return {
    ...values,
    hasChanges: JSON.stringify(values) !== JSON.stringify(savedValues),
    isValid: hasValidTimings(drafts, defaultTiming),
    selectApps: (apps) => setDrafts(applySelection(drafts, apps)),
    updateDraft: (nextDraft) =>
      setDrafts(
        drafts.map((draft) =>
          draft.platformToken === nextDraft.platformToken ? nextDraft : draft,
        ),
      ),
    removeDraft: (removedDraft) => setDrafts(drafts.filter((draft) => draft !== removedDraft)),
    setDefaultTiming: (timing) => setEditedValues({ ...values, defaultTiming: timing }),
  };
}
