import {
  appTileColors,
  darkColors,
  landscapePalettes,
  lightColors,
  sceneColors,
} from "src/style/colors";

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;
const TEXT_COLOR_NAMES = ["text", "textSecondary", "accent", "success", "danger"];

/** WCAG 2 relative luminance of a #RRGGBB color. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = Number.parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.040_45 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getMinContrast(foregrounds: string[], background: string) {
  const ratios = foregrounds.map((foreground) => {
    const luminances = [getLuminance(foreground), getLuminance(background)];
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  });
  return Math.min(...ratios);
}

function listTextColors(colors) {
  return TEXT_COLOR_NAMES.map((name) => colors[name]);
}

describe.each([
  ["lightColors", lightColors],
  ["darkColors", darkColors],
])("%s", (_name, colors) => {
  it.each(["background", "card", "accentSoft", "dangerSoft"])(
    "has 4.5:1 for text on %s",
    (surface) => {
      expect(getMinContrast(listTextColors(colors), colors[surface])).toBeGreaterThan(
        MIN_TEXT_CONTRAST,
      );
    },
  );

  it("has 4.5:1 for onPrimary on primary", () => {
    expect(getMinContrast([colors.onPrimary], colors.primary)).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });

  it("has 3:1 for control outlines and chart bars on card", () => {
    const graphicColors = [colors.controlBorder, colors.chartPrimary, colors.chartSecondary];

    expect(getMinContrast(graphicColors, colors.card)).toBeGreaterThan(MIN_GRAPHIC_CONTRAST);
  });
});

describe("sceneColors", () => {
  it.each([
    ["background", sceneColors.background],
    ...Object.entries(landscapePalettes).map(([name, { nearHill }]) => [
      `the ${name} hill`,
      nearHill,
    ]),
  ])("has 4.5:1 for text on %s", (_name, surface) => {
    expect(getMinContrast(listTextColors(sceneColors), surface)).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });

  it("has 4.5:1 for text on every app tile", () => {
    expect(getMinContrast(appTileColors, sceneColors.text)).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });
});
