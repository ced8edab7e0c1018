import { type ReactElement, useId } from "react";
import Svg, { Defs, LinearGradient, Path, Stop } from "react-native-svg";

import { sceneColors } from "src/style/colors";

const VIEW_WIDTH = 210;
const VIEW_HEIGHT = 230;
const DOOR_RADIUS = 36;
const OUTLINE_RADII = [53, 70, 87, 104];

function getArchPath(radius: number): string {
  const center = VIEW_WIDTH / 2;
  const left = center - radius;
  const right = center + radius;
  return `M${left} ${VIEW_HEIGHT} V${center} A${radius} ${radius} 0 0 1 ${right} ${center} V${VIEW_HEIGHT}`;
}

/** A lit doorway inside concentric arches. It fills its parent and needs a dark background. */
export function DoorwayArches(): ReactElement {
  const lightId = useId();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      preserveAspectRatio="xMidYMax meet"
    >
      <Defs>
        <LinearGradient id={lightId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={sceneColors.primary} />
          <Stop offset="1" stopColor={sceneColors.primary} stopOpacity={0.2} />
        </LinearGradient>
      </Defs>
      {OUTLINE_RADII.map((radius, index) => (
        <Path
          key={radius}
          d={getArchPath(radius)}
          fill="none"
          stroke={sceneColors.primary}
          strokeOpacity={0.7 - index * 0.16}
        />
      ))}
      <Path d={getArchPath(DOOR_RADIUS)} fill={`url(#${lightId})`} />
    </Svg>
  );
}
