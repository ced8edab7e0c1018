import { createObservableState, type ObservableState } from "dev/fakes/observableState";
import type { SystemPrompt, SystemUi } from "dev/fakes/SystemUi";

interface SystemUiState {
  prompt: (SystemPrompt & { close: (isConfirmed: boolean) => void }) | null;
  appPicker: { selectedTokens: string[]; close: (tokens: string[] | null) => void } | null;
}

export interface BrowserSystemUi extends SystemUi {
  state: ObservableState<SystemUiState>;
}

export function createBrowserSystemUi(): BrowserSystemUi {
  const state = createObservableState<SystemUiState>({ prompt: null, appPicker: null });

  return {
    state,
    showPrompt: (prompt) =>
      new Promise<boolean>((close) => state.set({ prompt: { ...prompt, close } })).finally(() =>
        state.set({ prompt: null }),
      ),
    pickApps: (selectedTokens) =>
      new Promise<string[] | null>((close) =>
        state.set({ appPicker: { selectedTokens, close } }),
      ).finally(() => state.set({ appPicker: null })),
  };
}
