import { useSafeAreaFrame } from "react-native-safe-area-context";

import { COMPACT_HEIGHT } from "src/style/layout";

export function useIsCompactHeight(): boolean {
  return useSafeAreaFrame().height < COMPACT_HEIGHT;
}
