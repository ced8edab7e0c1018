export const SCENE_WIDTH = 350;
export const SCENE_HEIGHT = 180;
/** The sky ends here, below the lowest point of the farthest hill. */
export const HORIZON_Y = 140;

/** Returns a repeatable value from -1 to 1 for one feature of one day's scene. */
function getVariation(dayIndex: number, featureIndex: number): number {
  return Math.sin(dayIndex * 2.399 * (featureIndex + 1) + featureIndex * 1.7);
}

/** Returns the outline of a hill; `layerIndex` is 0 for the farthest and 2 for the nearest. */
export function getHillPath(dayIndex: number, layerIndex: number): string {
  const baseY = 122 + layerIndex * 20;
  const amplitude = 11 - layerIndex * 3;
  const phase = Math.PI * getVariation(dayIndex, layerIndex);
  const frequency = (2 * Math.PI) / (330 + layerIndex * 60);
  const points = Array.from({ length: SCENE_WIDTH / 5 + 1 }, (_, pointIndex) => {
    const x = pointIndex * 5;
    return `${x} ${(baseY + amplitude * Math.sin(x * frequency + phase)).toFixed(1)}`;
  });
  // The outline ends below the scene, so that no anti-aliased seam shows at its lower edge.
  return `M0 ${SCENE_HEIGHT + 2} L${points.join(" L")} V${SCENE_HEIGHT + 2} Z`;
}

export function getSunX(dayIndex: number): number {
  return SCENE_WIDTH / 2 + 42 * getVariation(dayIndex, 3);
}

export const STARS = [
  { x: 52, y: 88, radius: 1.1 },
  { x: 88, y: 48, radius: 1.3 },
  { x: 116, y: 78, radius: 1 },
  { x: 140, y: 24, radius: 0.9 },
  { x: 212, y: 18, radius: 0.9 },
  { x: 254, y: 42, radius: 1.3 },
  { x: 292, y: 84, radius: 1 },
];
