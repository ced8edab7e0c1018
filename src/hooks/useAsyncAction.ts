import { useRef, useState } from "react";

import { useServices } from "src/hooks/useServices";

export interface AsyncAction<Arguments extends unknown[]> {
  /** Starts the action. A call while it is running is ignored, so a double tap acts once. */
  run: (...actionArguments: Arguments) => void;
  isRunning: boolean;
  /** Whether the latest run rejected. The error goes to the Logger. */
  hasFailed: boolean;
}

export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  const { logger } = useServices();
  const isRunningRef = useRef(false);
  const [status, setStatus] = useState<"idle" | "running" | "failed">("idle");

  async function runOnce(actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setStatus("running");
    try {
      await action(...actionArguments);
      setStatus("idle");
    } catch (error) {
      logger.logError(error);
      setStatus("failed");
    }
    isRunningRef.current = false;
  }

  return {
    run: (...actionArguments) => void runOnce(actionArguments),
    isRunning: status === "running",
    hasFailed: status === "failed",
  };
}
