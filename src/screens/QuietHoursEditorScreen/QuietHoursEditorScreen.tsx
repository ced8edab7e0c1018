import { type ReactElement, useState } from "react";
import { shallowEqual } from "react-redux";

import { ALL_WEEKDAYS } from "contracts/fields";
import { AppText } from "src/components/AppText/AppText";
import { Banner } from "src/components/Banner/Banner";
import { Button } from "src/components/Button/Button";
import { DateTimeRow } from "src/components/DateTimeRow/DateTimeRow";
import { DiscardChangesGuard } from "src/components/DiscardChangesGuard/DiscardChangesGuard";
import { ListSection } from "src/components/ListSection/ListSection";
import { Screen } from "src/components/Screen/Screen";
import { ScreenHeader } from "src/components/ScreenHeader/ScreenHeader";
import { WeekdayPicker } from "src/components/WeekdayPicker/WeekdayPicker";
import { REPEAT_SAVE_MESSAGE } from "src/domain/failureTexts";
import { QUIET_HOURS_DESCRIPTION } from "src/domain/gate/gatePolicy";
import { crossesMidnight, type ScheduleFields, validateSchedule } from "src/domain/gate/quietHours";
import { useAppDispatch } from "src/hooks/store";
import { useAsyncAction } from "src/hooks/useAsyncAction";
import { useLeaveAfterSave } from "src/hooks/useLeaveAfterSave";
import { useServices } from "src/hooks/useServices";
import type { RootScreenProps } from "src/navigation/routes";
import { deleteRows, saveRows } from "src/redux/rows/writeRows";

const DEFAULT_FIELDS: ScheduleFields = { days: ALL_WEEKDAYS, startTime: "22:00", endTime: "06:00" };

export function QuietHoursEditorScreen({
  navigation,
  route,
}: RootScreenProps<"QuietHoursEditor">): ReactElement {
  const dispatch = useAppDispatch();
  const { clock, haptics, identifiers } = useServices();
  const { isSaved, markSaved } = useLeaveAfterSave();
  const { schedule, prefill } = route.params;
  const [initialRow] = useState(
    () =>
      schedule ?? {
        ...DEFAULT_FIELDS,
        ...prefill,
        id: identifiers.createUuid(),
        enabled: true,
        createdAt: clock.now(),
      },
  );
  const [row, setRow] = useState(initialRow);
  const errors = validateSchedule(row);

  const save = useAsyncAction(async () => {
    await dispatch(saveRows("gateSchedules", [row]));
    haptics.playSuccess();
    markSaved();
  });
  const deleteSchedule = useAsyncAction(async () => {
    await dispatch(deleteRows("gateSchedules", [row.id]));
    markSaved();
  });

  return (
    <Screen
      header={<ScreenHeader title="Quiet hours" onBack={() => navigation.goBack()} />}
      footer={
        <>
          {(save.hasFailed || deleteSchedule.hasFailed) && (
            <Banner tone="error" message={REPEAT_SAVE_MESSAGE} />
          )}
          <Button
            title="Save"
            disabled={Object.keys(errors).length > 0}
            isLoading={save.isRunning}
            onPress={save.run}
          />
        </>
      }
    >
      {!isSaved && !shallowEqual(row, initialRow) && <DiscardChangesGuard />}
      <AppText color="textSecondary">{QUIET_HOURS_DESCRIPTION}</AppText>
      <ListSection
        footnote={
          crossesMidnight(row) && !errors.endTime ? "They end on the following day." : undefined
        }
      >
        <DateTimeRow
          label="From"
          mode="time"
          value={row.startTime}
          onChange={(startTime) => setRow({ ...row, startTime })}
        />
        <DateTimeRow
          label="Until"
          mode="time"
          value={row.endTime}
          error={errors.endTime}
          onChange={(endTime) => setRow({ ...row, endTime })}
        />
      </ListSection>
      <WeekdayPicker
        label="Starting on"
        error={errors.days}
        weekdayMask={row.days}
        onChange={(days) => setRow({ ...row, days })}
      />
      {schedule && (
        <Button variant="danger" title="Remove these quiet hours" onPress={deleteSchedule.run} />
      )}
    </Screen>
  );
}
