import { memo, type ReactElement, useId } from "react";
import { View } from "react-native";
import Svg, { Circle, Defs, LinearGradient, Path, RadialGradient, Stop } from "react-native-svg";

import {
  getHillPath,
  getSunX,
  HORIZON_Y,
  SCENE_HEIGHT,
  SCENE_WIDTH,
  STARS,
} from "src/components/Landscape/landscapeGeometry";
import type { TimeOfDay } from "src/domain/localTime";
import { landscapePalettes } from "src/style/colors";

const SUNS: Record<TimeOfDay, { y: number; radius: number }> = {
  dawn: { y: 106, radius: 26 },
  day: { y: 70, radius: 22 },
  dusk: { y: 110, radius: 26 },
  night: { y: 62, radius: 14 },
};

interface Props {
  timeOfDay: TimeOfDay;
  dayIndex: number;
  width: number;
  /** Extra height becomes sky. The lower edge has the color `landscapePalettes[timeOfDay].nearHill`. */
  height: number;
}

export const Landscape = memo(function Landscape(props: Props): ReactElement {
  const { timeOfDay, dayIndex, width, height } = props;
  const skyId = useId();
  const glowId = useId();
  const palette = landscapePalettes[timeOfDay];
  const sun = { ...SUNS[timeOfDay], x: getSunX(dayIndex) };
  const viewHeight = (SCENE_WIDTH * height) / width;
  const viewTop = SCENE_HEIGHT - viewHeight;

  return (
    <View aria-hidden>
      <Svg width={width} height={height} viewBox={`0 ${viewTop} ${SCENE_WIDTH} ${viewHeight}`}>
        <Defs>
          <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={palette.sky[0]} />
            <Stop offset="0.65" stopColor={palette.sky[1]} />
            <Stop offset="1" stopColor={palette.sky[2]} />
          </LinearGradient>
          <RadialGradient id={glowId}>
            <Stop
              offset="0"
              stopColor={palette.sun}
              stopOpacity={timeOfDay === "night" ? 0.3 : 0.7}
            />
            <Stop offset="1" stopColor={palette.sun} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Path d={`M0 ${viewTop} H${SCENE_WIDTH} V${HORIZON_Y} H0 Z`} fill={`url(#${skyId})`} />
        {timeOfDay === "night" &&
          STARS.map(({ x, y, radius }) => (
            <Circle key={x} cx={x} cy={y} r={radius} fill={palette.sun} opacity={0.75} />
          ))}
        <Circle cx={sun.x} cy={sun.y} r={68} fill={`url(#${glowId})`} />
        <Circle cx={sun.x} cy={sun.y} r={sun.radius} fill={palette.sun} />
        {[palette.farHill, palette.middleHill, palette.nearHill].map((color, layerIndex) => (
          <Path key={color} d={getHillPath(dayIndex, layerIndex)} fill={color} />
        ))}
      </Svg>
    </View>
  );
});
