import { type ReactElement, useEffect, useState } from "react";

import type { GateOutcome } from "contracts/rows";
import { Button } from "src/components/Button/Button";
import { useAppDispatch } from "src/hooks/store";
import { useBackHandler } from "src/hooks/useBackHandler";
import { resolveGate } from "src/redux/gate/gateThunks";

const SECOND_MS = 1000;
const MAX_WAITED_SECONDS = 3600;

interface Props {
  waitSeconds: number;
  isVisible: boolean;
}

/** Holds the countdown, so that a tick re-renders only the buttons. */
export function GateButtons({ waitSeconds, isVisible }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [waitedSeconds, setWaitedSeconds] = useState(0);
  const remainingSeconds = waitSeconds - waitedSeconds;

  // Ticks are counted instead of comparing clock times, so changing the clock skips no wait.
  useEffect(() => {
    if (!isVisible) {
      return;
    }
    const intervalId = setInterval(
      () => setWaitedSeconds((seconds) => Math.min(seconds + 1, MAX_WAITED_SECONDS)),
      SECOND_MS,
    );
    return () => clearInterval(intervalId);
  }, [isVisible]);

  function chooseOutcome(outcome: GateOutcome): void {
    void dispatch(resolveGate(outcome, waitedSeconds));
  }

  useBackHandler(() => chooseOutcome("dismissed"));

  return (
    <>
      <Button title="Put phone down" onPress={() => chooseOutcome("put_down")} />
      <Button
        variant={remainingSeconds > 0 ? "quiet" : "outlined"}
        title={remainingSeconds > 0 ? `Continue to app in ${remainingSeconds}` : "Continue to app"}
        disabled={remainingSeconds > 0}
        onPress={() => chooseOutcome("continued")}
      />
    </>
  );
}
