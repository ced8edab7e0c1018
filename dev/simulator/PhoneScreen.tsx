import { ThemeProvider } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  type Metrics,
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from "react-native-safe-area-context";

import type { BrowserPhone } from "dev/browser/createBrowserPhone";
import { APP_SWITCHER, DOORPOST } from "dev/fakes/fakeAppLifecycle";
import { OtherApp } from "dev/simulator/OtherApp";
import { createStyles } from "dev/simulator/Simulator.styles";
import { SystemDialogs } from "dev/simulator/SystemDialogs";
import { useObservableState } from "dev/simulator/useObservableState";
import { useSimulatedTime } from "dev/simulator/useSimulatedTime";
import { AppText } from "src/components/AppText/AppText";
import { Icon } from "src/components/Icon/Icon";
import { formatDate } from "src/domain/formatting";
import { useStyles } from "src/hooks/useStyles";
import { sceneTheme } from "src/style/themes";

interface Props {
  phone: BrowserPhone;
  metrics: Metrics;
  children: ReactNode;
}

export function PhoneScreen({ phone, metrics: { frame, insets }, children }: Props): ReactElement {
  const styles = useStyles(createStyles);
  const { foregroundApp } = useObservableState(phone.appLifecycle.state);
  const { uses24HourClock } = useObservableState(phone.clock.state);
  const { date, time } = useSimulatedTime(phone.clock);
  const isAppVisible = foregroundApp === DOORPOST || foregroundApp === APP_SWITCHER;

  return (
    <View style={[styles.screen, { width: frame.width, height: frame.height }]}>
      <SafeAreaFrameContext value={frame}>
        <SafeAreaInsetsContext value={insets}>
          <View testID="app" aria-hidden={!isAppVisible} style={StyleSheet.absoluteFill}>
            {children}
          </View>
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>
      <ThemeProvider value={sceneTheme}>
        {!isAppVisible && <OtherApp phone={phone} foregroundApp={foregroundApp} />}
        {insets.top > 0 && (
          <View aria-hidden style={[styles.statusBar, { height: insets.top }]}>
            <AppText variant="bodyStrong" style={styles.statusTime}>
              {formatDate(`${date}T${time}`, uses24HourClock ? "HH:mm" : "h:mm")}
            </AppText>
            <Icon name="wifi" size={16} />
            <Icon name="battery-full" />
          </View>
        )}
      </ThemeProvider>
      <SystemDialogs systemUi={phone.systemUi} />
    </View>
  );
}
