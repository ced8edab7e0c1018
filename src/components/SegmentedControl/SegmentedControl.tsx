import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import type { SelectionProps } from "src/components/Option";
import { createStyles } from "src/components/SegmentedControl/SegmentedControl.styles";
import { Touchable } from "src/components/Touchable/Touchable";
import { useStyles } from "src/hooks/useStyles";

export function SegmentedControl<Value>(props: SelectionProps<Value>): ReactElement {
  const styles = useStyles(createStyles);
  const minWidth = `${Math.floor(100 / props.options.length)}%` as const;
  return (
    <View role="tablist" aria-label={props.label} style={styles.control}>
      {props.options.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => props.onChange(value)}
            style={[styles.target, { minWidth }]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText variant="label" color={isSelected ? "text" : "textSecondary"} align="center">
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
