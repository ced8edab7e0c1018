import type { PrayerStep, Translation } from "contracts/content";

export interface Playback {
  /** `finished` follows the last step; `ended` means that the user left before it. */
  status: "inProgress" | "finished" | "ended";
  stepIndex: number;
  stepElapsedSeconds: number;
  /** Excludes the seconds that were skipped. */
  completedSeconds: number;
}

export type PlaybackAction = { type: "secondElapsed" | "stepSkipped" | "sessionEnded" };

export const INITIAL_PLAYBACK: Playback = {
  status: "inProgress",
  stepIndex: 0,
  stepElapsedSeconds: 0,
  completedSeconds: 0,
};

export function getStep(steps: PrayerStep[], stepIndex: number): PrayerStep {
  const step = steps[stepIndex];
  if (!step) {
    throw new RangeError(`stepIndex must be from 0 to ${steps.length - 1}, received ${stepIndex}`);
  }
  return step;
}

function advanceStep(steps: PrayerStep[], playback: Playback): Playback {
  return playback.stepIndex === steps.length - 1
    ? { ...playback, status: "finished" }
    : { ...playback, stepIndex: playback.stepIndex + 1, stepElapsedSeconds: 0 };
}

function advanceSecond(steps: PrayerStep[], playback: Playback): Playback {
  const nextPlayback = {
    ...playback,
    stepElapsedSeconds: playback.stepElapsedSeconds + 1,
    completedSeconds: playback.completedSeconds + 1,
  };
  return nextPlayback.stepElapsedSeconds < getStep(steps, playback.stepIndex).seconds
    ? nextPlayback
    : advanceStep(steps, nextPlayback);
}

export function reducePlayback(
  steps: PrayerStep[],
  playback: Playback,
  action: PlaybackAction,
): Playback {
  if (playback.status !== "inProgress") {
    return playback;
  }
  switch (action.type) {
    case "secondElapsed": {
      return advanceSecond(steps, playback);
    }
    case "stepSkipped": {
      return advanceStep(steps, playback);
    }
    case "sessionEnded": {
      return { ...playback, status: "ended" };
    }
  }
}

/** Returns the words of `step` in the order in which the player shows them. */
export function getSpokenText(
  step: PrayerStep,
  translation: Translation,
  requestNames: string[],
): string {
  const requestSentences = requestNames.map((name) => `${name}.`);
  return [step.text, ...requestSentences, step.scripture?.text[translation]]
    .filter((text) => text !== undefined)
    .join("\n");
}
