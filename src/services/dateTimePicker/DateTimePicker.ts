/** A picker that is open while it is mounted. */
export interface DateTimePickerProps {
  label: string;
  mode: "date" | "time";
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  onChange: (value: string) => void;
  /** Called where the picker is a system dialog, once the dialog has closed. */
  onClose: () => void;
}
