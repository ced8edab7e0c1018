import { Newsreader_400Regular } from "@expo-google-fonts/newsreader/400Regular";
import { Newsreader_400Regular_Italic } from "@expo-google-fonts/newsreader/400Regular_Italic";
import { Newsreader_500Medium } from "@expo-google-fonts/newsreader/500Medium";
import Ionicons from "@expo/vector-icons/Ionicons";
import type { FontSource } from "expo-font";

import { fontFamily } from "src/style/typography";

export const serifFontModules = {
  [fontFamily.serif]: Newsreader_400Regular,
  [fontFamily.serifItalic]: Newsreader_400Regular_Italic,
  [fontFamily.serifMedium]: Newsreader_500Medium,
};

export const fontSources: Record<string, FontSource> = { ...serifFontModules, ...Ionicons.font };
