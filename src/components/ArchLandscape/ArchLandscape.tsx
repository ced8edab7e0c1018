import type { ReactElement } from "react";
import { View } from "react-native";

import { ArchFrame } from "src/components/ArchFrame/ArchFrame";
import { styles } from "src/components/ArchLandscape/ArchLandscape.styles";
import { Icon, type IconName } from "src/components/Icon/Icon";
import { Landscape } from "src/components/Landscape/Landscape";
import type { TimeOfDay } from "src/domain/localTime";
import { landscapePalettes } from "src/style/colors";
import { sceneTheme, useAppTheme } from "src/style/themes";
import { ThemeProvider } from "@react-navigation/native";

/** A day whose sun is near the center, where the narrow arch shows it. */
const DAY_INDEX = 7;

interface Props {
  /** The default is dawn in the light theme and dusk in the dark theme. */
  timeOfDay?: TimeOfDay;
  width: number;
  /** Drawn on the nearest hill. */
  icon?: IconName;
}

/** The illustration of onboarding and of empty states: a landscape seen through a doorway. */
export function ArchLandscape(props: Props): ReactElement {
  const defaultTimeOfDay = useAppTheme().dark ? "dusk" : "dawn";
  const { timeOfDay = defaultTimeOfDay, width, icon } = props;

  return (
    <ArchFrame width={width} backgroundColor={landscapePalettes[timeOfDay].nearHill}>
      <View style={styles.scene}>
        <Landscape timeOfDay={timeOfDay} dayIndex={DAY_INDEX} width={width * 1.4} height={width} />
      </View>
      <View style={[styles.scene, { height: width / 3 }]}>
        <ThemeProvider value={sceneTheme}>
          {icon && <Icon name={icon} color="accent" size={width / 4.5} />}
        </ThemeProvider>
      </View>
    </ArchFrame>
  );
}
