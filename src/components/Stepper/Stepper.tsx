import { useFontScale } from "src/hooks/useFontScale";
import type { ReactElement } from "react";
import { TextInput, View } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { FieldError } from "src/components/FieldError/FieldError";
import { IconButton } from "src/components/IconButton/IconButton";
import { createStyles } from "src/components/Stepper/Stepper.styles";
import { useStyles } from "src/hooks/useStyles";

const MAX_DIGIT_COUNT = 3;
const MAX_VALUE_FONT_SCALE = 1.3;
/** With less width than this at the default text size, the controls move below the label. */
const MIN_LABEL_WIDTH = 90;

interface Props {
  label: string;
  unit: string;
  /** NaN while the field is empty. */
  value: number;
  range: { minimum: number; maximum: number };
  error: string | undefined;
  /** The buttons stay within `range`; a typed value may be outside it. */
  onChange: (value: number) => void;
}

export function Stepper({ label, unit, value, range, error, onChange }: Props): ReactElement {
  const styles = useStyles(createStyles);
  const flexBasis = MIN_LABEL_WIDTH * useFontScale();

  function adjustValue(increment: number): void {
    const currentValue = Number.isNaN(value) ? 0 : value;
    onChange(Math.min(Math.max(currentValue + increment, range.minimum), range.maximum));
  }

  function changeText(text: string): void {
    if (/^\d*$/.test(text)) {
      onChange(Number.parseInt(text, 10));
    }
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <AppText style={[styles.label, { flexBasis }]}>{label}</AppText>
        <View style={styles.controls}>
          <IconButton
            icon="remove-circle-outline"
            color="accent"
            label={`Decrease ${label}`}
            disabled={value <= range.minimum}
            onPress={() => adjustValue(-1)}
          />
          <TextInput
            role="spinbutton"
            aria-label={label}
            inputMode="numeric"
            returnKeyType="done"
            maxLength={MAX_DIGIT_COUNT}
            maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}
            selectTextOnFocus
            value={Number.isNaN(value) ? "" : String(value)}
            onChangeText={changeText}
            style={[styles.input, error !== undefined && styles.invalidInput]}
          />
          <AppText
            variant="bodyStrong"
            maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}
            style={styles.unit}
          >
            {unit}
          </AppText>
          <IconButton
            icon="add-circle-outline"
            color="accent"
            label={`Increase ${label}`}
            disabled={value >= range.maximum}
            onPress={() => adjustValue(1)}
          />
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}
