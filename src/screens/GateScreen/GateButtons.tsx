import { StackActions, useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";

import { Button } from "src/components/Button/Button";
import { useAppDispatch, useAppSelector } from "src/hooks/store";
import { useBackHandler } from "src/hooks/useBackHandler";
import { useIsCompactHeight } from "src/hooks/useIsCompactHeight";
import type { OpenGate } from "src/redux/gate/gateSlice";
import { type GateChoice, resolveGate } from "src/redux/gate/resolveGate";
import { selectIsLaunched } from "src/redux/launch/launchSlice";
import { selectDailyShortSession } from "src/redux/prayer/prayerSelectors";
import { styles } from "src/screens/GateScreen/GateScreen.styles";

const SECOND_MS = 1000;
const MAX_WAITED_SECONDS = 3600;

interface Props {
  gate: OpenGate;
  waitSeconds: number;
  isVisible: boolean;
}

/** Owns the countdown state, so that a tick re-renders only the buttons. */
export function GateButtons({ gate, waitSeconds, isVisible }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isLaunched = useAppSelector(selectIsLaunched);
  const shortSession = useAppSelector(selectDailyShortSession);
  const buttonSize = useIsCompactHeight() ? "small" : "large";
  const [waitedSeconds, setWaitedSeconds] = useState(0);
  const remainingSeconds = waitSeconds - waitedSeconds;

  // Ticks are counted instead of comparing clock times, so changing the clock skips no wait.
  useEffect(() => {
    if (!isVisible) {
      return;
    }
    const intervalId = setInterval(
      () => setWaitedSeconds((seconds) => Math.min(seconds + 1, MAX_WAITED_SECONDS)),
      SECOND_MS,
    );
    return () => clearInterval(intervalId);
  }, [isVisible]);

  function submitChoice(choice: GateChoice): void {
    void dispatch(resolveGate(choice, waitedSeconds));
  }

  async function startPrayer(): Promise<void> {
    if (await dispatch(resolveGate("prayInstead", waitedSeconds))) {
      // `navigate` would reuse a session that is already open below the Gate.
      navigation.dispatch(StackActions.push("PrayerSession", { sessionId: shortSession.id }));
    }
  }

  useBackHandler(() => submitChoice("dismiss"));

  return (
    <View style={styles.buttons}>
      {isLaunched && !gate.isPractice && (
        <Button
          variant="text"
          size="small"
          title="Pray for 2 minutes instead"
          onPress={() => void startPrayer()}
        />
      )}
      <Button size={buttonSize} title="Put phone down" onPress={() => submitChoice("putDown")} />
      <Button
        size={buttonSize}
        variant={remainingSeconds > 0 ? "quiet" : "outlined"}
        title={remainingSeconds > 0 ? `Continue to app in ${remainingSeconds}` : "Continue to app"}
        disabled={remainingSeconds > 0}
        onPress={() => submitChoice("continue")}
      />
    </View>
  );
}
