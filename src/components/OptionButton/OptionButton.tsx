import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { Icon } from "src/components/Icon/Icon";
import type { SelectionProps } from "src/components/Option";
import { createStyles } from "src/components/OptionButton/OptionButton.styles";
import { OptionSheet } from "src/components/OptionSheet/OptionSheet";
import { Touchable } from "src/components/Touchable/Touchable";
import { useStyles } from "src/hooks/useStyles";
import { size } from "src/style/layout";

/** A pill that shows the selected option and opens an OptionSheet. */
export function OptionButton<Value>(props: SelectionProps<Value>): ReactElement {
  const styles = useStyles(createStyles);
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = props.options.find(({ value }) => value === props.value)?.label ?? "";

  return (
    <>
      <Touchable
        role="button"
        aria-label={`${props.label}, ${selectedLabel}`}
        onPress={() => setIsOpen(true)}
        style={styles.target}
      >
        <View style={styles.pill}>
          <AppText variant="label" style={styles.label}>
            {selectedLabel}
          </AppText>
          <Icon name="chevron-down" size={size.iconSm} />
        </View>
      </Touchable>
      {isOpen && <OptionSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
