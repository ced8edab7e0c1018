import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { Banner } from "src/components/Banner/Banner";
import { Screen } from "src/components/Screen/Screen";
import { formatCitation } from "src/domain/verses";
import { useAppSelector } from "src/hooks/store";
import { useIsCompactHeight } from "src/hooks/useIsCompactHeight";
import { selectIsAppActive } from "src/redux/device/deviceSlice";
import type { OpenGate } from "src/redux/gate/gateSlice";
import { BreathingArches } from "src/screens/GateScreen/BreathingArches";
import { GateButtons } from "src/screens/GateScreen/GateButtons";
import { GateHeading } from "src/screens/GateScreen/GateHeading";
import { styles } from "src/screens/GateScreen/GateScreen.styles";

interface Props {
  gate: OpenGate;
  hasFailed: boolean;
}

export function GateChoice({ gate, hasFailed }: Props): ReactElement {
  const isCompact = useIsCompactHeight();
  const isAppActive = useAppSelector(selectIsAppActive);

  return (
    <Screen
      header={<GateHeading gate={gate} />}
      footer={
        <>
          {hasFailed && <Banner tone="error" message="That didn’t go through. Please try again." />}
          {/* The key restarts the wait when the user leaves and returns. */}
          <GateButtons
            key={String(isAppActive)}
            waitSeconds={gate.timing.waitSeconds}
            isVisible={isAppActive}
          />
        </>
      }
    >
      <BreathingArches />
      <View style={styles.texts}>
        <AppText variant={isCompact ? "verse" : "display"} align="center">
          {gate.verse.text}
        </AppText>
        <AppText variant="caption" color="accent" align="center">
          {formatCitation(gate.verse)}
        </AppText>
        <AppText variant="prayer" color="textSecondary" align="center" style={styles.prayer}>
          {gate.prayer}
        </AppText>
      </View>
    </Screen>
  );
}
