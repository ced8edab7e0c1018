import type { ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { opacity } from "src/style/layout";

interface Props extends Omit<PressableProps, "style" | "onPress"> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A Pressable that dims while it is pressed. The role defaults to `button`. */
export function Touchable({ role = "button", style, onPress, ...props }: Props): ReactElement {
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && { opacity: opacity.pressed }]}
      {...props}
    />
  );
}
