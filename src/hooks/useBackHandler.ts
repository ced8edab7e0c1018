import { useIsFocused } from "@react-navigation/native";
import { createContext, use, useEffect, useEffectEvent } from "react";

import { useServices } from "src/hooks/useServices";

/** True for everything that the open Gate covers. */
export const IsBelowGateContext = createContext(false);

/** Replaces Android's Back with `onBack`, unless the Gate or another screen covers the caller. */
export function useBackHandler(onBack: () => void): void {
  const { appLifecycle } = useServices();
  const isFocused = useIsFocused();
  const isBelowGate = use(IsBelowGateContext);

  // A covered caller stays subscribed, because the newest subscription is called first.
  const handleBack = useEffectEvent((): boolean => {
    if (!isFocused || isBelowGate) {
      return false;
    }
    onBack();
    return true;
  });

  useEffect(() => appLifecycle.addBackListener(() => handleBack()), [appLifecycle]);
}
