import { useEffect, useEffectEvent } from "react";

import { useServices } from "src/hooks/useServices";

/** Replaces Android's Back with `onBack` while the calling component is mounted. */
export function useBackHandler(onBack: () => void): void {
  const { appLifecycle } = useServices();
  const handleBack = useEffectEvent(onBack);

  useEffect(
    () =>
      appLifecycle.addBackListener(() => {
        handleBack();
        return true;
      }),
    [appLifecycle],
  );
}
