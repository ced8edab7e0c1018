import * as ExpoSpeech from "expo-speech";

import type { Speech } from "src/services/speech/Speech";

/** Relative to the system's default rate. */
const SPEECH_RATE = 0.9;

export const deviceSpeech: Speech = {
  speak: (text) =>
    new Promise((resolve, reject) => {
      ExpoSpeech.speak(text, {
        language: "en",
        rate: SPEECH_RATE,
        // iOS then manages a separate audio session, with its interruptions and ducking.
        useApplicationAudioSession: false,
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: reject,
      });
    }),
  stop: () => void ExpoSpeech.stop(),
};
