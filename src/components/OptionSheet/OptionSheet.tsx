import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { Icon } from "src/components/Icon/Icon";
import type { SelectionProps } from "src/components/Option";
import { createStyles } from "src/components/OptionSheet/OptionSheet.styles";
import { Sheet } from "src/components/Sheet/Sheet";
import { Touchable } from "src/components/Touchable/Touchable";
import { useStyles } from "src/hooks/useStyles";

interface Props<Value> extends SelectionProps<Value> {
  /** Called on dismissal, and after `onChange`. */
  onClose: () => void;
}

export function OptionSheet<Value>(props: Props<Value>): ReactElement {
  const styles = useStyles(createStyles);

  function selectValue(value: Value): void {
    props.onChange(value);
    props.onClose();
  }

  return (
    <Sheet title={props.label} onDismiss={props.onClose}>
      <View role="radiogroup">
        {props.options.map(({ value, label }) => (
          <Touchable
            key={label}
            role="radio"
            aria-label={label}
            aria-checked={value === props.value}
            onPress={() => selectValue(value)}
            style={styles.option}
          >
            <AppText variant={value === props.value ? "bodyStrong" : "body"} style={styles.label}>
              {label}
            </AppText>
            {value === props.value && <Icon name="checkmark" color="accent" />}
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}
