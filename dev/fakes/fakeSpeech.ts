import { createObservableState, type ObservableState } from "dev/fakes/observableState";
import type { Speech } from "src/services/speech/Speech";

export interface FakeSpeech extends Speech {
  /** `spokenText` is the latest text, until `stop` is called. */
  state: ObservableState<{ spokenText: string | null }>;
}

export function createFakeSpeech(): FakeSpeech {
  const state = createObservableState<{ spokenText: string | null }>({ spokenText: null });
  return {
    state,
    speak(spokenText) {
      state.set({ spokenText });
      return Promise.resolve();
    },
    stop: () => state.set({ spokenText: null }),
  };
}
