import { useState } from "react";

interface Pause {
  isPaused: boolean;
  togglePause: () => void;
}

/** The start of an interruption pauses the session, so speech never resumes without a tap. */
export function usePause(isInterrupted: boolean): Pause {
  const [isPaused, setIsPaused] = useState(false);
  const [wasInterrupted, setWasInterrupted] = useState(isInterrupted);

  if (isInterrupted !== wasInterrupted) {
    setWasInterrupted(isInterrupted);
    setIsPaused(isPaused || isInterrupted);
  }

  return { isPaused: isPaused || isInterrupted, togglePause: () => setIsPaused(!isPaused) };
}
