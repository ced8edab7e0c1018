import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { Button } from "src/components/Button/Button";
import { FadeIn } from "src/components/FadeIn/FadeIn";
import { Screen } from "src/components/Screen/Screen";
import { formatUnlockDuration } from "src/domain/gateTexts";
import { useAppDispatch } from "src/hooks/store";
import { useBackHandler } from "src/hooks/useBackHandler";
import { gateClosed, type OpenGate } from "src/redux/gate/gateSlice";
import { DoorwayArches } from "src/screens/GateScreen/DoorwayArches";
import { styles } from "src/screens/GateScreen/GateScreen.styles";

interface Props {
  gate: OpenGate;
  /** 0 if the user put the phone down. */
  unlockSeconds: number;
}

function getClosingText({ gate, unlockSeconds }: Props): { title: string; message: string } {
  if (gate.isPractice) {
    return {
      title: "That’s the gate",
      message: "It will meet you like this before each guarded app. This one wasn’t counted.",
    };
  }
  if (unlockSeconds > 0) {
    return {
      title: `Open for ${formatUnlockDuration(unlockSeconds)}`,
      message: "Switch back to your app whenever you’re ready.",
    };
  }
  return { title: "Go in peace", message: "Lock your phone and set it down. It can wait." };
}

/** Ends the Gate where the system does not let Doorpost open another app or the launcher. */
export function GateClosing(props: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { title, message } = getClosingText(props);

  function closeGate(): void {
    dispatch(gateClosed());
  }

  useBackHandler(closeGate);

  return (
    <Screen>
      <FadeIn durationMs={400} style={styles.closing}>
        <View aria-hidden style={styles.closingArches}>
          <DoorwayArches />
        </View>
        <AppText role="heading" variant="screenTitle" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
        {/* Away from the Gate's buttons, so that the second tap of a double tap cannot hit it. */}
        <Button
          variant="text"
          title={props.gate.isPractice ? "Done" : "Stay in Doorpost"}
          onPress={closeGate}
        />
      </FadeIn>
    </Screen>
  );
}
