import { ThemeProvider } from "@react-navigation/native";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect } from "react";

import { AppContent } from "src/app/AppContent";
import { ErrorBoundary } from "src/components/ErrorBoundary/ErrorBoundary";
import { useAppSelector } from "src/hooks/store";
import { usePreferredTheme } from "src/hooks/usePreferredTheme";
import { useServices } from "src/hooks/useServices";
import { selectClearCount, selectLaunchStatus } from "src/redux/launch/launchSlice";
import { fontSources } from "src/style/fonts";

/** Keeps the splash screen up until the fonts and the launch data are ready. */
export function AppRoot(): ReactElement | null {
  const { appLifecycle } = useServices();
  const theme = usePreferredTheme();
  const launchStatus = useAppSelector(selectLaunchStatus);
  const clearCount = useAppSelector(selectClearCount);
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const isLoading = launchStatus === "loading" || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) {
      appLifecycle.hideSplashScreen();
    }
  }, [appLifecycle, isLoading]);

  if (isLoading) {
    return null;
  }
  return (
    <ThemeProvider value={theme}>
      <StatusBar style={theme.dark ? "light" : "dark"} />
      {/* The key restarts the screens even if a relaunch ends before React has rendered. */}
      <ErrorBoundary key={clearCount}>
        <AppContent launchStatus={launchStatus} />
      </ErrorBoundary>
    </ThemeProvider>
  );
}
