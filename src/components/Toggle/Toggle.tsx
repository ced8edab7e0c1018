import { type ReactElement, useEffect, useState } from "react";
import { Animated, View } from "react-native";

import { createStyles, MAX_THUMB_OFFSET } from "src/components/Toggle/Toggle.styles";
import { Touchable } from "src/components/Touchable/Touchable";
import { useReduceMotion } from "src/hooks/useReduceMotion";
import { useStyles } from "src/hooks/useStyles";

const SLIDE_DURATION_MS = 140;
const OFF_THUMB_SCALE = 0.7;

interface Props {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
}

export function Toggle({ label, isOn, onChange, disabled = false }: Props): ReactElement {
  const styles = useStyles(createStyles);
  const duration = useReduceMotion() ? 0 : SLIDE_DURATION_MS;
  const thumbOffset = isOn ? MAX_THUMB_OFFSET : 0;
  const [translateX] = useState(() => new Animated.Value(thumbOffset));

  const scale = translateX.interpolate({
    inputRange: [0, MAX_THUMB_OFFSET],
    outputRange: [OFF_THUMB_SCALE, 1],
  });

  useEffect(() => {
    Animated.timing(translateX, { toValue: thumbOffset, duration, useNativeDriver: true }).start();
  }, [duration, thumbOffset, translateX]);

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View
          style={[styles.thumb, isOn && styles.thumbOn, { transform: [{ translateX }, { scale }] }]}
        />
      </View>
    </Touchable>
  );
}
