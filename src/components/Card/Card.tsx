import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { createStyles } from "src/components/Card/Card.styles";
import { Touchable } from "src/components/Touchable/Touchable";
import { useStyles } from "src/hooks/useStyles";

interface Props extends Pick<ViewProps, "aria-label" | "children" | "style"> {
  /** Makes the whole card one button, which then must contain no other control. */
  onPress?: () => void;
}

export function Card({ onPress, style, ...props }: Props): ReactElement {
  const styles = useStyles(createStyles);
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.card, style]} {...props} />
  ) : (
    <View style={[styles.card, style]} {...props} />
  );
}
