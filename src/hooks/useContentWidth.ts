import { useSafeAreaFrame } from "react-native-safe-area-context";

import { spacing } from "src/style/layout";

/** The window width without the screen margins. */
export function useContentWidth(): number {
  return useSafeAreaFrame().width - 2 * spacing.xl;
}
