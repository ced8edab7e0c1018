import type { CreateState, ObservableState } from "dev/fakes/observableState";
import type { NetworkStatus } from "src/services/networkStatus/NetworkStatus";

export interface FakeNetworkStatus extends NetworkStatus {
  state: ObservableState<{ isOnline: boolean }>;
}

export function createFakeNetworkStatus(createState: CreateState): FakeNetworkStatus {
  const state = createState("network", { isOnline: true });
  return {
    state,
    addListener(listener) {
      listener(state.get().isOnline);
      return state.subscribe(() => listener(state.get().isOnline));
    },
  };
}
