import { useColorScheme } from "react-native";

import { useAppSelector } from "src/hooks/store";
import { selectSettings } from "src/redux/settings/settingsSlice";
import { type AppTheme, darkTheme, lightTheme } from "src/style/themes";

export function usePreferredTheme(): AppTheme {
  const systemScheme = useColorScheme();
  const preference = useAppSelector((state) => selectSettings(state).theme);
  return (preference === "system" ? systemScheme : preference) === "dark" ? darkTheme : lightTheme;
}
