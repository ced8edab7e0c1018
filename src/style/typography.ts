import type { TextStyle } from "react-native";

export const fontFamily = {
  serif: "Newsreader_400Regular",
  serifItalic: "Newsreader_400Regular_Italic",
  serifMedium: "Newsreader_500Medium",
};

export const typography = {
  screenTitle: {
    fontFamily: fontFamily.serifMedium,
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.6,
  },
  compactTitle: { fontFamily: fontFamily.serifMedium, fontSize: 24, lineHeight: 30 },
  /** The Gate's verse and a prayer step. */
  display: { fontFamily: fontFamily.serif, fontSize: 29, lineHeight: 37 },
  verse: { fontFamily: fontFamily.serif, fontSize: 23, lineHeight: 30 },
  quote: { fontFamily: fontFamily.serifItalic, fontSize: 23, lineHeight: 30 },
  prayer: { fontFamily: fontFamily.serifItalic, fontSize: 19, lineHeight: 26 },
  /** The body of a thought. */
  article: { fontFamily: fontFamily.serif, fontSize: 19, lineHeight: 29 },
  journal: { fontFamily: fontFamily.serif, fontSize: 19, lineHeight: 27 },
  sectionTitle: { fontFamily: fontFamily.serifMedium, fontSize: 20, lineHeight: 26 },
  button: { fontSize: 17, lineHeight: 22, fontWeight: "600" },
  body: { fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontSize: 16, lineHeight: 23, fontWeight: "600" },
  secondary: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: "600" },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: "600" },
  caption: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: "600",
    letterSpacing: 0.9,
    textTransform: "uppercase",
  },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: "500" },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

const LARGE_FONT_SIZE = 23;

/** Large type starts out legible; scaling it as far as body text would break single words. */
export function getMaxFontScale(variant: TextVariant): number {
  if (variant === "button") {
    // The size that the label of a small button reaches.
    return 1.65;
  }
  return typography[variant].fontSize >= LARGE_FONT_SIZE ? 1.4 : 2;
}
