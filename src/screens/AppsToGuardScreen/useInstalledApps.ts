import { useEffect, useState } from "react";

import { useAppSelector } from "src/hooks/store";
import { useServices } from "src/hooks/useServices";
import { selectGateStatus } from "src/redux/guard/guardSlice";
import type { LoadStatus } from "src/redux/rows/loadStatus";
import type { InstalledApp } from "src/services/gateGuard/GateGuard";

export interface InstalledApps {
  apps: InstalledApp[];
  loadStatus: LoadStatus;
  retryLoad: () => void;
}

/** Loads the installed apps on Android. On iOS the list stays empty. */
export function useInstalledApps(): InstalledApps {
  const { gateGuard, logger } = useServices();
  const canListApps = useAppSelector(selectGateStatus)?.selectionMode === "installedApps";
  const [apps, setApps] = useState<InstalledApp[]>([]);
  const [loadStatus, setLoadStatus] = useState<LoadStatus>("loading");

  useEffect(() => {
    if (canListApps && loadStatus === "loading") {
      gateGuard.listInstalledApps().then(
        (installedApps) => {
          setApps(installedApps);
          setLoadStatus("loaded");
        },
        (error: unknown) => {
          logger.logError(error);
          setLoadStatus("failed");
        },
      );
    }
  }, [canListApps, gateGuard, loadStatus, logger]);

  return { apps, loadStatus, retryLoad: () => setLoadStatus("loading") };
}
