import type { ReactElement } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { FieldError } from "src/components/FieldError/FieldError";
import { createStyles } from "src/components/TextField/TextField.styles";
import { useStyles } from "src/hooks/useStyles";
import { useAppTheme } from "src/style/themes";
import { getMaxFontScale } from "src/style/typography";

interface Props extends TextInputProps {
  label: string;
  error?: string;
}

export function TextField({ label, error, style, ...inputProps }: Props): ReactElement {
  const styles = useStyles(createStyles);
  const { colors } = useAppTheme();

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <TextInput
        accessible
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        maxFontSizeMultiplier={getMaxFontScale("body")}
        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          error !== undefined && styles.invalidInput,
          style,
        ]}
        {...inputProps}
      />
      <FieldError message={error} />
    </View>
  );
}
