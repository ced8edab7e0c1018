import type { ReactElement } from "react";
import { TextInput, View } from "react-native";

import { Icon } from "src/components/Icon/Icon";
import { IconButton } from "src/components/IconButton/IconButton";
import { createStyles } from "src/components/SearchField/SearchField.styles";
import { useStyles } from "src/hooks/useStyles";
import { useAppTheme } from "src/style/themes";
import { getMaxFontScale } from "src/style/typography";

interface Props {
  label: string;
  query: string;
  onChange: (query: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, query, onChange, autoFocus }: Props): ReactElement {
  const styles = useStyles(createStyles);
  const { colors } = useAppTheme();

  return (
    <View style={styles.field}>
      <Icon name="search" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        maxFontSizeMultiplier={getMaxFontScale("body")}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="search"
        value={query}
        onChangeText={onChange}
        style={styles.input}
      />
      {query !== "" && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label="Clear search"
          onPress={() => onChange("")}
        />
      )}
    </View>
  );
}
