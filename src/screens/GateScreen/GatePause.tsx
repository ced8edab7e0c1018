import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { Screen } from "src/components/Screen/Screen";
import { getWaitExplanation } from "src/domain/gateTexts";
import { formatCitation } from "src/domain/verses";
import { useAppSelector } from "src/hooks/store";
import { useIsCompactHeight } from "src/hooks/useIsCompactHeight";
import { selectIsAppActive } from "src/redux/device/deviceSlice";
import { selectGateWait } from "src/redux/gate/gatePolicySelectors";
import type { OpenGate } from "src/redux/gate/gateSlice";
import { BreathingArches } from "src/screens/GateScreen/BreathingArches";
import { GateButtons } from "src/screens/GateScreen/GateButtons";
import { GateError } from "src/screens/GateScreen/GateError";
import { GateHeading } from "src/screens/GateScreen/GateHeading";
import { styles } from "src/screens/GateScreen/GateScreen.styles";
import { useGateRequestName } from "src/screens/GateScreen/useGateRequestName";

/** A longer verse is set in smaller type, so that it fits above the buttons. */
const MAX_DISPLAY_VERSE_LENGTH = 90;

export function GatePause({ gate }: { gate: OpenGate }): ReactElement {
  const isCompact = useIsCompactHeight();
  const isAppActive = useAppSelector(selectIsAppActive);
  const wait = useAppSelector((state) => selectGateWait(state, gate));
  const requestName = useGateRequestName(gate);
  const regularVariant = gate.verse.text.length <= MAX_DISPLAY_VERSE_LENGTH ? "display" : "verse";

  return (
    <Screen
      header={<GateHeading gate={gate} note={getWaitExplanation(wait)} />}
      footer={
        <>
          <GateError />
          {/* The key restarts the wait when the user leaves and returns. */}
          <GateButtons
            key={String(isAppActive)}
            gate={gate}
            waitSeconds={wait.waitSeconds}
            isVisible={isAppActive}
          />
        </>
      }
    >
      <BreathingArches />
      <View style={styles.texts}>
        <AppText variant={isCompact ? "sectionTitle" : regularVariant} align="center">
          {gate.verse.text}
        </AppText>
        <AppText variant="caption" color="accent" align="center">
          {formatCitation(gate.verse)}
        </AppText>
        <AppText variant="prayer" color="textSecondary" align="center" style={styles.prayer}>
          {requestName === undefined
            ? gate.prayer
            : `Lord, I bring this to you now:\n${requestName}`}
        </AppText>
      </View>
    </Screen>
  );
}
