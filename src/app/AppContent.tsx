import { NavigationContainer } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { ErrorBoundary } from "src/components/ErrorBoundary/ErrorBoundary";
import { SheetProvider } from "src/components/Sheet/SheetProvider";
import { useAppDispatch, useAppSelector } from "src/hooks/store";
import { IsBelowGateContext } from "src/hooks/useBackHandler";
import { RootNavigator } from "src/navigation/RootNavigator";
import { selectOpenGate } from "src/redux/gate/gateSlice";
import { firstFrameRendered, type LaunchStatus } from "src/redux/launch/launchSlice";
import { AccountChoiceBoundary } from "src/screens/AccountChoiceScreen/AccountChoiceBoundary";
import { GateScreen } from "src/screens/GateScreen/GateScreen";
import { LaunchErrorScreen } from "src/screens/LaunchErrorScreen/LaunchErrorScreen";
import { useAppTheme } from "src/style/themes";

interface Props {
  launchStatus: Exclude<LaunchStatus, "loading">;
}

/** The Gate is a layer above the navigator, so the screen below it keeps its state. */
export function AppContent({ launchStatus }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const theme = useAppTheme();
  const gate = useAppSelector(selectOpenGate);

  useEffect(() => {
    if (launchStatus === "ready") {
      dispatch(firstFrameRendered());
    }
  }, [dispatch, launchStatus]);

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <View aria-hidden={gate !== null} collapsable={false} style={StyleSheet.absoluteFill}>
        {/* A second boundary keeps the Gate working if a screen throws. */}
        <ErrorBoundary>
          <IsBelowGateContext value={gate !== null}>
            <SheetProvider>
              {launchStatus === "ready" ? (
                <AccountChoiceBoundary>
                  <RootNavigator />
                </AccountChoiceBoundary>
              ) : (
                <LaunchErrorScreen status={launchStatus} />
              )}
            </SheetProvider>
          </IsBelowGateContext>
        </ErrorBoundary>
      </View>
      {gate && <GateScreen key={gate.requestId} gate={gate} />}
    </NavigationContainer>
  );
}
