import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { createStyles } from "src/components/ChipGroup/ChipGroup.styles";
import type { SelectionProps } from "src/components/Option";
import { Touchable } from "src/components/Touchable/Touchable";
import { useStyles } from "src/hooks/useStyles";

/** Scrolls sideways to the screen's edges; its parent must have the screen margin. */
export function ChipGroup<Value>(props: SelectionProps<Value>): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={props.label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.group}
      contentContainerStyle={styles.chips}
    >
      {props.options.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => props.onChange(value)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <AppText variant="label" color={isSelected ? "onPrimary" : "text"}>
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}
