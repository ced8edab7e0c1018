import { type ReactElement, useState } from "react";

import { Banner } from "src/components/Banner/Banner";
import { Button } from "src/components/Button/Button";
import { ConfirmSheet } from "src/components/ConfirmSheet/ConfirmSheet";
import { DateTimeRow } from "src/components/DateTimeRow/DateTimeRow";
import { DiscardChangesGuard } from "src/components/DiscardChangesGuard/DiscardChangesGuard";
import { FieldError } from "src/components/FieldError/FieldError";
import { IconButton } from "src/components/IconButton/IconButton";
import { ListRow } from "src/components/ListRow/ListRow";
import { ListSection } from "src/components/ListSection/ListSection";
import { Screen } from "src/components/Screen/Screen";
import { ScreenHeader } from "src/components/ScreenHeader/ScreenHeader";
import { SegmentedControl } from "src/components/SegmentedControl/SegmentedControl";
import { Toggle } from "src/components/Toggle/Toggle";
import { WeekdayPicker } from "src/components/WeekdayPicker/WeekdayPicker";
import { LOCAL_REMINDER_TYPES } from "src/domain/reminders/reminderRules";
import { REMINDER_TYPE_LABELS } from "src/domain/reminders/reminderTexts";
import { useAppDispatch } from "src/hooks/store";
import { useAsyncAction } from "src/hooks/useAsyncAction";
import { useLeaveAfterSave } from "src/hooks/useLeaveAfterSave";
import { useServices } from "src/hooks/useServices";
import type { RootScreenProps } from "src/navigation/routes";
import { saveReminder } from "src/redux/reminders/reminderThunks";
import { deleteRows } from "src/redux/rows/writeRows";
import { ReminderPreview } from "src/screens/ReminderEditorScreen/ReminderPreview";
import { useReminderForm } from "src/screens/ReminderEditorScreen/useReminderForm";

const TYPE_OPTIONS = ([...LOCAL_REMINDER_TYPES, "thought"] as const).map((value) => ({
  value,
  label: REMINDER_TYPE_LABELS[value],
}));

export function ReminderEditorScreen({
  navigation,
  route,
}: RootScreenProps<"ReminderEditor">): ReactElement {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const reminderId = route.params?.reminderId;
  const { draft, updateDraft, errors, ...form } = useReminderForm(reminderId);
  const { isSaved, markSaved } = useLeaveAfterSave();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const save = useAsyncAction(async () => {
    await dispatch(saveReminder(draft));
    haptics.playSuccess();
    markSaved();
  });

  const deleteReminder = useAsyncAction(async () => {
    await dispatch(deleteRows("reminders", [draft.id]));
    setIsConfirmingDelete(false);
    markSaved();
  });

  const header = (
    <ScreenHeader
      title={reminderId ? "Edit reminder" : "New reminder"}
      onBack={() => navigation.goBack()}
      actions={
        reminderId && (
          <IconButton
            icon="trash-outline"
            label="Delete reminder"
            onPress={() => setIsConfirmingDelete(true)}
          />
        )
      }
    />
  );

  const footer = (
    <>
      {save.hasFailed && (
        <Banner tone="error" message="This reminder couldn’t be saved. Please try again." />
      )}
      <FieldError message={errors.enabled} />
      <Button
        title={save.hasFailed ? "Retry" : "Save"}
        disabled={!form.isValid}
        isLoading={save.isRunning}
        onPress={save.run}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      {form.hasChanges && !isSaved && <DiscardChangesGuard />}
      <SegmentedControl
        label="Type of reminder"
        options={TYPE_OPTIONS}
        value={draft.type}
        onChange={(type) => updateDraft({ type })}
      />
      {form.isPremiumRequired ? (
        <Banner
          icon="lock-closed"
          message="With Premium, a thought from the library arrives at the time you choose."
          action={{ title: "See Premium", onPress: () => navigation.navigate("Paywall") }}
        />
      ) : (
        <ReminderPreview draft={draft} />
      )}
      <ListSection>
        <DateTimeRow
          label="Time"
          mode="time"
          value={draft.time}
          error={errors.time}
          onChange={(time) => updateDraft({ time })}
        />
        <ListRow
          title="Remind me"
          control={
            <Toggle
              label="Remind me"
              isOn={draft.enabled}
              onChange={(enabled) => updateDraft({ enabled })}
            />
          }
        />
      </ListSection>
      <WeekdayPicker
        label="Days"
        error={errors.days}
        weekdayMask={draft.days}
        onChange={(days) => updateDraft({ days })}
      />
      {isConfirmingDelete && (
        <ConfirmSheet
          title="Delete this reminder?"
          message="To take a break instead, you can turn it off."
          choices={[
            {
              title: "Delete",
              variant: "danger",
              isLoading: deleteReminder.isRunning,
              onPress: deleteReminder.run,
            },
          ]}
          onCancel={() => setIsConfirmingDelete(false)}
        >
          {deleteReminder.hasFailed && (
            <Banner tone="error" message="It couldn’t be deleted. Please try again." />
          )}
        </ConfirmSheet>
      )}
    </Screen>
  );
}
