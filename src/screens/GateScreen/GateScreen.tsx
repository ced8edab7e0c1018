import { ThemeProvider } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { useAppSelector } from "src/hooks/store";
import { selectIsDailyPrayerDue } from "src/redux/gate/gatePolicySelectors";
import { type OpenGate, selectGatePhase } from "src/redux/gate/gateSlice";
import { DailyPrayerInvitation } from "src/screens/GateScreen/DailyPrayerInvitation";
import { DailyPrayerPlayer } from "src/screens/GateScreen/DailyPrayerPlayer";
import { GateClosing } from "src/screens/GateScreen/GateClosing";
import { GatePause } from "src/screens/GateScreen/GatePause";
import { sceneTheme } from "src/style/themes";

function GateContent({ gate }: { gate: OpenGate }): ReactElement {
  const phase = useAppSelector(selectGatePhase);
  const isDailyPrayerDue = useAppSelector(selectIsDailyPrayerDue) && !gate.isPractice;
  // Decided at mount, so that a later import, sync or midnight does not replace the visible screen.
  const [step, setStep] = useState<"invitation" | "prayer" | "pause">(
    isDailyPrayerDue ? "invitation" : "pause",
  );

  if (phase.name === "closing") {
    return <GateClosing gate={gate} unlockSeconds={phase.unlockSeconds} />;
  }
  if (step === "prayer") {
    return <DailyPrayerPlayer onEnd={() => setStep("pause")} />;
  }
  return step === "invitation" ? (
    <DailyPrayerInvitation gate={gate} onBegin={() => setStep("prayer")} />
  ) : (
    <GatePause gate={gate} />
  );
}

export function GateScreen({ gate }: { gate: OpenGate }): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <ThemeProvider value={sceneTheme}>
      <StatusBar style="light" />
      <View aria-modal style={StyleSheet.absoluteFill}>
        <GateContent gate={gate} />
      </View>
    </ThemeProvider>
  );
}
