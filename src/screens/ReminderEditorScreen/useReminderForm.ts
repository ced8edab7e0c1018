import { useState } from "react";

import { ALL_WEEKDAYS } from "contracts/fields";
import { getDefaultTime, type ReminderDraft } from "src/domain/reminders/reminderRules";
import { type ReminderErrors, validateReminderDraft } from "src/domain/reminderValidation";
import { useAppSelector } from "src/hooks/store";
import { useServices } from "src/hooks/useServices";
import { selectHasPremium } from "src/redux/entitlement/entitlementSlice";
import { rowSlices } from "src/redux/rows/rowSlices";

const NEW_REMINDER = { type: "verse", days: ALL_WEEKDAYS, enabled: true } as const;
const EDITABLE_FIELDS = ["type", "time", "days", "enabled"] as const;

interface ReminderForm {
  draft: ReminderDraft;
  updateDraft: (changes: Partial<ReminderDraft>) => void;
  hasChanges: boolean;
  errors: ReminderErrors;
  isPremiumRequired: boolean;
  isValid: boolean;
}

export function useReminderForm(reminderId: string | undefined): ReminderForm {
  const { identifiers } = useServices();
  const reminders = useAppSelector(rowSlices.reminders.selectAll);
  const hasPremium = useAppSelector(selectHasPremium);
  const [initialDraft] = useState<ReminderDraft>(
    () =>
      reminders.find(({ id }) => id === reminderId) ?? {
        id: identifiers.createUuid(),
        time: getDefaultTime(reminders),
        ...NEW_REMINDER,
      },
  );
  const [draft, setDraft] = useState(initialDraft);

  const errors = validateReminderDraft(draft, reminders);
  const isPremiumRequired = draft.type === "thought" && !hasPremium;

  return {
    draft,
    updateDraft: (changes) => setDraft((previousDraft) => ({ ...previousDraft, ...changes })),
    hasChanges: EDITABLE_FIELDS.some((field) => draft[field] !== initialDraft[field]),
    errors,
    isPremiumRequired,
    isValid: !isPremiumRequired && !Object.values(errors).some(Boolean),
  };
}
