import { ThemeProvider } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useState } from "react";
import { useColorScheme, useWindowDimensions, View } from "react-native";

import type { BrowserPhone } from "dev/browser/createBrowserPhone";
import { SimulatorPanel } from "dev/simulator/panel/SimulatorPanel";
import { getPhoneMetrics, isPhoneSizedWindow } from "dev/simulator/phoneMetrics";
import { PhoneScreen } from "dev/simulator/PhoneScreen";
import { createStyles } from "dev/simulator/Simulator.styles";
import { useObservableState } from "dev/simulator/useObservableState";
import { Icon } from "src/components/Icon/Icon";
import { Touchable } from "src/components/Touchable/Touchable";
import { darkTheme, lightTheme } from "src/style/themes";

interface Props {
  phone: BrowserPhone;
  /** The app. */
  children: ReactNode;
}

/** Renders the app in a simulated phone, with a control panel. */
export function Simulator({ phone, children }: Props): ReactElement {
  const theme = useColorScheme() === "dark" ? darkTheme : lightTheme;
  const styles = createStyles(theme);
  const windowSize = useWindowDimensions();
  const { size } = useObservableState(phone.display);
  const fillsWindow = isPhoneSizedWindow(windowSize);
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  return (
    <ThemeProvider value={theme}>
      <View style={styles.window}>
        <View
          testID="phone"
          style={!fillsWindow && [styles.phoneFrame, size === "standard" && styles.roundedCorners]}
        >
          <PhoneScreen phone={phone} metrics={getPhoneMetrics(windowSize, size)}>
            {children}
          </PhoneScreen>
        </View>
        {(isPanelOpen || !fillsWindow) && (
          <View testID="panel" style={fillsWindow ? styles.fullScreenPanel : styles.sidePanel}>
            <SimulatorPanel phone={phone} onOpenApp={() => setIsPanelOpen(false)} />
          </View>
        )}
        {fillsWindow && (
          <Touchable
            accessibilityRole="button"
            aria-label={isPanelOpen ? "Close simulator panel" : "Open simulator panel"}
            onPress={() => setIsPanelOpen(!isPanelOpen)}
            style={styles.panelButton}
          >
            <Icon name={isPanelOpen ? "close" : "options"} color="onPrimary" size={14} />
          </Touchable>
        )}
      </View>
    </ThemeProvider>
  );
}
