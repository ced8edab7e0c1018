import { FieldError } from "src/components/FieldError/FieldError";
import type { ReactElement } from "react";
import { View } from "react-native";

import { includesWeekday, toggleWeekday } from "contracts/fields";
import { AppText } from "src/components/AppText/AppText";
import { Touchable } from "src/components/Touchable/Touchable";
import { createStyles } from "src/components/WeekdayPicker/WeekdayPicker.styles";
import { WEEKDAY_NAMES } from "src/domain/formatting";
import { useStyles } from "src/hooks/useStyles";

interface Props {
  label: string;
  weekdayMask: number;
  error: string | undefined;
  onChange: (weekdayMask: number) => void;
}

/** Needs the full content width: seven 44-point targets just fit a 320-point screen. */
export function WeekdayPicker({ label, weekdayMask, error, onChange }: Props): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.field}>
      <AppText role="heading" variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.week}>
        {WEEKDAY_NAMES.map((name, weekday) => {
          const isSelected = includesWeekday(weekdayMask, weekday);
          return (
            <Touchable
              key={name}
              role="checkbox"
              aria-label={name}
              aria-checked={isSelected}
              onPress={() => onChange(toggleWeekday(weekdayMask, weekday))}
              style={styles.target}
            >
              <View style={[styles.day, isSelected && styles.selectedDay]}>
                <AppText
                  variant="label"
                  color={isSelected ? "onPrimary" : "text"}
                  maxFontSizeMultiplier={1.5}
                >
                  {name.charAt(0)}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
      <FieldError message={error} />
    </View>
  );
}
