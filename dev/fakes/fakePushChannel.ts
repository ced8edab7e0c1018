import type { PushPlatform, ThoughtPushData } from "contracts/push";
import {
  type CreateState,
  type ObservableState,
  subscribeToValue,
} from "dev/fakes/observableState";
import { createBufferedEvent } from "src/services/concurrency/bufferedEvent";
import type { PushChannel } from "src/services/pushChannel/PushChannel";

interface PushState {
  token: string;
  isRegistered: boolean;
  /** While true, `register` and `unregister` reject. */
  isFailing: boolean;
}

export interface FakePushChannel extends PushChannel {
  /** Setting `token` notifies the token listeners. */
  state: ObservableState<PushState>;
  /** Simulates a tap on a push notification. */
  emitMessage(data: ThoughtPushData): void;
}

export function createFakePushChannel(
  createState: CreateState,
  initialToken: string,
  getPlatform: () => PushPlatform,
): FakePushChannel {
  const state = createState("push", { token: initialToken, isRegistered: false, isFailing: false });
  const messageEvent = createBufferedEvent<ThoughtPushData>();

  function simulateRequest(): Promise<void> {
    return state.get().isFailing
      ? Promise.reject(new Error("The fake push service is set to fail"))
      : Promise.resolve();
  }

  return {
    state,
    emitMessage: messageEvent.emit,
    async register() {
      await simulateRequest();
      state.set({ isRegistered: true });
      return { platform: getPlatform(), token: state.get().token };
    },
    async unregister() {
      await simulateRequest();
      state.set({ isRegistered: false });
    },
    onToken: (listener) => subscribeToValue(state, () => state.get().token, listener),
    onMessage: messageEvent.subscribe,
  };
}
