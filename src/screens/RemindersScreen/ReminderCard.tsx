import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import type { Reminder } from "contracts/rows";
import { AppText } from "src/components/AppText/AppText";
import { Card } from "src/components/Card/Card";
import { FieldError } from "src/components/FieldError/FieldError";
import { PendingMarker } from "src/components/PendingMarker/PendingMarker";
import { ReminderIcon } from "src/components/ReminderIcon/ReminderIcon";
import { Toggle } from "src/components/Toggle/Toggle";
import { Touchable } from "src/components/Touchable/Touchable";
import { formatTime, formatWeekdays } from "src/domain/formatting";
import { exceedsReminderLimit } from "src/domain/reminders/reminderRules";
import { getReminderLimitMessage, REMINDER_TYPE_LABELS } from "src/domain/reminders/reminderTexts";
import { useAppDispatch, useAppSelector } from "src/hooks/store";
import { useAsyncAction } from "src/hooks/useAsyncAction";
import { useFontScale } from "src/hooks/useFontScale";
import { selectHourFormat } from "src/redux/device/deviceSlice";
import { type ReminderStatus, selectReminderStatus } from "src/redux/reminders/reminderStatus";
import { saveReminder } from "src/redux/reminders/reminderThunks";
import { rowSlices } from "src/redux/rows/rowSlices";
import { styles } from "src/screens/RemindersScreen/RemindersScreen.styles";

/** Larger text needs the width of the icon. */
const MAX_FONT_SCALE_WITH_ICON = 1.5;

const STATUS_NOTES: Partial<Record<ReminderStatus, string>> = {
  premiumRequired: "Paused without Premium",
  overLimit: "Not scheduled",
  unavailable: "Unavailable",
};

interface Props {
  reminder: Reminder;
  onPress: () => void;
}

export function ReminderCard({ reminder, onPress }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const fontScale = useFontScale();
  const time = formatTime(reminder.time, useAppSelector(selectHourFormat));
  const status = useAppSelector((state) => selectReminderStatus(state, reminder));
  const isLimitReached = useAppSelector((state) =>
    exceedsReminderLimit({ ...reminder, enabled: true }, rowSlices.reminders.selectAll(state)),
  );
  const [wasToggleRejected, setWasToggleRejected] = useState(false);
  const save = useAsyncAction((enabled: boolean) =>
    dispatch(saveReminder({ ...reminder, enabled })),
  );

  const label = REMINDER_TYPE_LABELS[reminder.type];
  const summary = `${label} · ${formatWeekdays(reminder.days)}`;
  const note = STATUS_NOTES[status];
  const isOn = status !== "off" && status !== "premiumRequired";
  const limitError =
    wasToggleRejected && isLimitReached ? getReminderLimitMessage(reminder.type) : undefined;
  const error = save.hasFailed ? "That change couldn’t be saved. Please try again." : limitError;

  function handleToggle(enabled: boolean): void {
    if (status === "premiumRequired") {
      navigation.navigate("Paywall");
    } else if (enabled && isLimitReached) {
      setWasToggleRejected(true);
    } else {
      save.run(enabled);
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Touchable role="button" onPress={onPress} style={styles.rowContent}>
          {fontScale <= MAX_FONT_SCALE_WITH_ICON && <ReminderIcon type={reminder.type} />}
          <View style={styles.rowTexts}>
            <AppText variant="verse" color={isOn ? "text" : "textSecondary"}>
              {time}
            </AppText>
            <AppText variant="secondary" color="textSecondary">
              {summary}
            </AppText>
            {note && (
              <AppText variant="label" color="accent">
                {note}
              </AppText>
            )}
            <PendingMarker row={reminder} />
          </View>
        </Touchable>
        <Toggle label={`${label} reminder at ${time}`} isOn={isOn} onChange={handleToggle} />
      </View>
      {error && (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      )}
    </Card>
  );
}
