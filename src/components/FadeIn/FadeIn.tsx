import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { Animated, type StyleProp, type ViewStyle } from "react-native";

import { useReduceMotion } from "src/hooks/useReduceMotion";

interface Props {
  durationMs?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades its children in when it mounts. Change its `key` to repeat the fade. */
export function FadeIn({ durationMs = 160, style, children }: Props): ReactElement {
  const [opacity] = useState(() => new Animated.Value(0));
  const duration = useReduceMotion() ? 0 : durationMs;

  useEffect(() => {
    Animated.timing(opacity, { toValue: 1, duration, useNativeDriver: true }).start();
  }, [duration, opacity]);

  return <Animated.View style={[style, { opacity }]}>{children}</Animated.View>;
}
