import { type ReactElement, useEffect, useState } from "react";
import { Animated, Easing, StyleSheet, View } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { useReduceMotion } from "src/hooks/useReduceMotion";
import { DoorwayArches } from "src/screens/GateScreen/DoorwayArches";
import { styles } from "src/screens/GateScreen/GateScreen.styles";

const HALF_BREATH_MS = 4000;

export function BreathingArches(): ReactElement {
  const isMotionReduced = useReduceMotion();
  const [isInhaling, setIsInhaling] = useState(true);
  const [expansion] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.timing(expansion, {
      toValue: isInhaling ? 1 : 0,
      duration: HALF_BREATH_MS,
      easing: Easing.inOut((progress) => Easing.sin(progress)),
      useNativeDriver: true,
    });
    animation.start();
    const timeoutId = setTimeout(() => setIsInhaling(!isInhaling), HALF_BREATH_MS);
    return () => {
      animation.stop();
      clearTimeout(timeoutId);
    };
  }, [expansion, isInhaling]);

  const opacity = expansion.interpolate({ inputRange: [0, 1], outputRange: [0.65, 1] });
  const scale = expansion.interpolate({
    inputRange: [0, 1],
    outputRange: [isMotionReduced ? 1 : 0.86, 1],
  });

  return (
    <View aria-hidden style={styles.breathing}>
      <View style={styles.arches}>
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            styles.animatedArches,
            { opacity, transform: [{ scale }] },
          ]}
        >
          <DoorwayArches />
        </Animated.View>
      </View>
      <AppText variant="caption" color="textSecondary" align="center">
        {isInhaling ? "Breathe in" : "Breathe out"}
      </AppText>
    </View>
  );
}
