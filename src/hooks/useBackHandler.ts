import { useIsFocused } from "@react-navigation/native";
import { createContext, use, useEffect, useEffectEvent } from "react";

import { useServices } from "src/hooks/useServices";

/** True for everything that the open Gate covers. */
export const IsBelowGateContext = createContext(false);

/** Replaces Android's Back with `onBack`, unless it is undefined or the caller is covered. */
export function useBackHandler(onBack: (() => void) | undefined): void {
  const { appLifecycle } = useServices();
  const isFocused = useIsFocused();
  const isBelowGate = use(IsBelowGateContext);

  // A covered caller stays subscribed, because the newest subscription is called first.
  const handleBack = useEffectEvent((): boolean => {
    if (!onBack || !isFocused || isBelowGate) {
      return false;
    }
    onBack();
    return true;
  });

  useEffect(() => appLifecycle.addBackListener(() => handleBack()), [appLifecycle]);
}
