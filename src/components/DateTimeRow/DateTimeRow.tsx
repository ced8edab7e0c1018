import { type ReactElement, useState } from "react";
import { Keyboard, View } from "react-native";

import { ListRow } from "src/components/ListRow/ListRow";
import { formatDate, formatTime } from "src/domain/formatting";
import { useAppSelector } from "src/hooks/store";
import { useServices } from "src/hooks/useServices";
import { selectHourFormat } from "src/redux/device/deviceSlice";
import type { DateTimePickerProps } from "src/services/dateTimePicker/DateTimePicker";

interface Props extends Omit<DateTimePickerProps, "onClose"> {
  error?: string;
}

/** A row of a ListSection that opens the system's date or time picker. */
export function DateTimeRow({ error, ...pickerProps }: Props): ReactElement {
  const { DateTimePicker } = useServices().components;
  const hourFormat = useAppSelector(selectHourFormat);
  const [isOpen, setIsOpen] = useState(false);
  const { label, mode, value } = pickerProps;

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <View>
      <ListRow
        title={label}
        value={mode === "date" ? formatDate(value, "MMM D, YYYY") : formatTime(value, hourFormat)}
        error={error}
        onPress={togglePicker}
      />
      {isOpen && <DateTimePicker {...pickerProps} onClose={() => setIsOpen(false)} />}
    </View>
  );
}
