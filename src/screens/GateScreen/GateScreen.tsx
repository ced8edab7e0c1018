import { ThemeProvider } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { useAppSelector } from "src/hooks/store";
import { type OpenGate, selectGatePhase } from "src/redux/gate/gateSlice";
import { GateChoice } from "src/screens/GateScreen/GateChoice";
import { GateClosing } from "src/screens/GateScreen/GateClosing";
import { sceneTheme } from "src/style/themes";

export function GateScreen({ gate }: { gate: OpenGate }): ReactElement {
  const phase = useAppSelector(selectGatePhase);

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <ThemeProvider value={sceneTheme}>
      <StatusBar style="light" />
      <View aria-modal style={StyleSheet.absoluteFill}>
        {phase.name === "closing" ? (
          <GateClosing gate={gate} outcome={phase.outcome} />
        ) : (
          <GateChoice gate={gate} hasFailed={phase.name === "failed"} />
        )}
      </View>
    </ThemeProvider>
  );
}
