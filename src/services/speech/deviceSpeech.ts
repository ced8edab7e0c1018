import * as ExpoSpeech from "expo-speech";

import type { Speech } from "src/services/speech/Speech";

/** Relative to the system's default rate. */
const SPEECH_RATE = 0.9;

let stopCount = 0;

function speakText(text: string): Promise<void> {
  return new Promise((resolve, reject) => {
    ExpoSpeech.speak(text, {
      language: "en",
      rate: SPEECH_RATE,
      // iOS then manages a separate audio session, with its interruptions and ducking.
      useApplicationAudioSession: false,
      onDone: () => resolve(),
      onStopped: () => resolve(),
      onError: reject,
    });
  });
}

export const deviceSpeech: Speech = {
  async speak(text) {
    // While Android's engine starts, expo-speech holds text in a queue that `stop` does not clear.
    // The voice list resolves only after that start.
    const initialStopCount = stopCount;
    await ExpoSpeech.getAvailableVoicesAsync();
    if (stopCount === initialStopCount) {
      await speakText(text);
    }
  },
  stop() {
    stopCount += 1;
    void ExpoSpeech.stop();
  },
};
