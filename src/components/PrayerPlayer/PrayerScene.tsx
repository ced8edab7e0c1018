import { ThemeProvider, useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

import type { PrayerFocus } from "contracts/content";
import { Landscape } from "src/components/Landscape/Landscape";
import { HeaderScrim } from "src/components/PrayerPlayer/HeaderScrim";
import { sceneStyles } from "src/components/PrayerPlayer/PrayerPlayer.styles";
import { PRAYER_FOCUS_SCENES } from "src/domain/prayer/prayerSessions";
import { useAppSelector } from "src/hooks/store";
import { useIsCompactHeight } from "src/hooks/useIsCompactHeight";
import { selectDayIndex } from "src/redux/device/deviceSlice";
import { landscapePalettes } from "src/style/colors";
import { size } from "src/style/layout";
import { sceneTheme } from "src/style/themes";

/** The landscape's share of the window height. */
const LANDSCAPE_FRACTION = { compact: 0.33, regular: 0.35 };
const SCRIM_TO_HEADER_RATIO = 1.4;

interface Props {
  focus: PrayerFocus;
  /** Drawn on the sky. */
  header?: ReactNode;
  /** Drawn on the nearest hill. */
  children: ReactNode;
}

/** The full-screen landscape of a prayer session, dark in both themes. */
export function PrayerScene({ focus, header, children }: Props): ReactElement {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const dayIndex = useAppSelector(selectDayIndex);
  const isFocused = useIsFocused();
  const timeOfDay = PRAYER_FOCUS_SCENES[focus];
  const { nearHill } = landscapePalettes[timeOfDay];
  const height = Math.round(
    frame.height * LANDSCAPE_FRACTION[useIsCompactHeight() ? "compact" : "regular"],
  );
  const scrimHeight = (insets.top + size.touchTarget) * SCRIM_TO_HEADER_RATIO;

  return (
    <ThemeProvider value={sceneTheme}>
      {isFocused && <StatusBar style="light" />}
      <View
        style={[sceneStyles.scene, { backgroundColor: nearHill, paddingBottom: insets.bottom }]}
      >
        <View style={[sceneStyles.sky, { minHeight: height, paddingTop: insets.top }]}>
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <Landscape
              timeOfDay={timeOfDay}
              dayIndex={dayIndex}
              width={frame.width}
              height={height}
            />
            <HeaderScrim width={frame.width} height={scrimHeight} color={nearHill} />
          </View>
          {header}
        </View>
        {children}
      </View>
    </ThemeProvider>
  );
}
