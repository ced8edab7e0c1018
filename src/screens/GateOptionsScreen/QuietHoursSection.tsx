import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Banner } from "src/components/Banner/Banner";
import { ListRow } from "src/components/ListRow/ListRow";
import { ListSection } from "src/components/ListSection/ListSection";
import { Toggle } from "src/components/Toggle/Toggle";
import { REPEAT_SAVE_MESSAGE } from "src/domain/failureTexts";
import { formatTimeRange, formatWeekdays } from "src/domain/formatting";
import { QUIET_HOURS_DESCRIPTION } from "src/domain/gate/gatePolicy";
import { useAppDispatch, useAppSelector } from "src/hooks/store";
import { useAsyncAction } from "src/hooks/useAsyncAction";
import { selectHourFormat } from "src/redux/device/deviceSlice";
import { rowSlices } from "src/redux/rows/rowSlices";
import { patchRows } from "src/redux/rows/writeRows";

export function QuietHoursSection(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const hourFormat = useAppSelector(selectHourFormat);
  const schedules = [...useAppSelector(rowSlices.gateSchedules.selectAll)].sort(
    (first, second) => first.createdAt - second.createdAt,
  );
  const toggleSchedule = useAsyncAction((id: string, enabled: boolean) =>
    dispatch(patchRows("gateSchedules", [id], { enabled })),
  );

  return (
    <>
      <ListSection title="Quiet hours" footnote={QUIET_HOURS_DESCRIPTION}>
        {schedules.map((schedule) => {
          const title = formatTimeRange(schedule, hourFormat);
          return (
            <ListRow
              key={schedule.id}
              title={title}
              subtitle={formatWeekdays(schedule.days)}
              onPress={() => navigation.navigate("QuietHoursEditor", { schedule })}
              control={
                <Toggle
                  label={`Quiet hours ${title}`}
                  isOn={schedule.enabled}
                  onChange={(enabled) => toggleSchedule.run(schedule.id, enabled)}
                />
              }
            />
          );
        })}
        <ListRow
          variant="action"
          icon="add"
          title="Add quiet hours"
          onPress={() => navigation.navigate("QuietHoursEditor", {})}
        />
      </ListSection>
      {toggleSchedule.hasFailed && <Banner tone="error" message={REPEAT_SAVE_MESSAGE} />}
    </>
  );
}
