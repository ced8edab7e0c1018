import type { ReactElement } from "react";
import * as v from "valibot";

import { calendarDateSchema, timeOfDaySchema } from "contracts/fields";
import type { DateTimePickerProps } from "src/services/dateTimePicker/DateTimePicker";
import { useAppTheme } from "src/style/themes";

/** The browser's own picker. Like a phone's, it reports complete values only. */
export function FakeDateTimePicker({
  label,
  mode,
  value,
  onChange,
}: DateTimePickerProps): ReactElement {
  const { colors, dark } = useAppTheme();
  const schema = mode === "date" ? calendarDateSchema : timeOfDaySchema;

  return (
    <input
      type={mode}
      aria-label={`${label} picker`}
      defaultValue={value}
      onChange={({ target }) => {
        if (v.is(schema, target.value)) {
          onChange(target.value);
        }
      }}
      style={{
        marginBottom: 12,
        padding: 12,
        border: 0,
        borderRadius: 14,
        font: '17px -apple-system, "Segoe UI", sans-serif',
        background: colors.accentSoft,
        color: colors.text,
        colorScheme: dark ? "dark" : "light",
      }}
    />
  );
}
