import SystemPicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { type ReactElement, useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

import { deviceClock } from "src/services/clock/deviceClock";
import type { DateTimePickerProps } from "src/services/dateTimePicker/DateTimePicker";
import { useAppTheme } from "src/style/themes";

// The picker runs in UTC, so that no time zone or DST rule can shift the chosen value.
const PICKER_TIME_ZONE = "UTC";

function parseValue({ mode, value }: DateTimePickerProps): Date {
  return new Date(mode === "date" ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

function formatValue({ mode }: DateTimePickerProps, date: Date): string {
  return mode === "date" ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16);
}

function AndroidDialogPicker(props: DateTimePickerProps): null {
  const selectDate = useEffectEvent((date: Date) => {
    props.onChange(formatValue(props, date));
    props.onClose();
  });
  const cancelSelection = useEffectEvent(() => props.onClose());
  const getInitialDate = useEffectEvent(() => parseValue(props));

  // The declarative component reopens its dialog whenever a callback prop changes identity.
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: props.mode,
      value: getInitialDate(),
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour: deviceClock.uses24HourClock(),
      onValueChange: (_event, date) => selectDate(date),
      onDismiss: () => cancelSelection(),
    });
    return () => void DateTimePickerAndroid.dismiss(props.mode);
  }, [props.mode]);

  return null;
}

function IosInlinePicker(props: DateTimePickerProps): ReactElement {
  const theme = useAppTheme();
  return (
    <SystemPicker
      aria-label={props.label}
      mode={props.mode}
      display="spinner"
      value={parseValue(props)}
      timeZoneName={PICKER_TIME_ZONE}
      themeVariant={theme.dark ? "dark" : "light"}
      onValueChange={(_event, date) => props.onChange(formatValue(props, date))}
    />
  );
}

export const DeviceDateTimePicker = Platform.OS === "ios" ? IosInlinePicker : AndroidDialogPicker;
