import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Asset } from "expo-asset";

const FONTS_BY_WEIGHT = { 400: Inter_400Regular, 500: Inter_500Medium, 600: Inter_600SemiBold };

/**
 * Substitutes Inter for the system font. react-native-web's font stack falls back to "Segoe UI" on
 * every computer that lacks Apple's font.
 */
export function loadSystemFont(): void {
  for (const [weight, font] of Object.entries(FONTS_BY_WEIGHT)) {
    const source = `url(${Asset.fromModule(font).uri})`;
    document.fonts.add(new FontFace("Segoe UI", source, { weight }));
  }
}
