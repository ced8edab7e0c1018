import { Appearance as NativeAppearance } from "react-native";

import type { Appearance } from "src/services/appearance/Appearance";

export const deviceAppearance: Appearance = {
  setTheme: (theme) => NativeAppearance.setColorScheme(theme === "system" ? "unspecified" : theme),
};
