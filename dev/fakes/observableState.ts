import type { Unsubscribe } from "src/services/Unsubscribe";

/** The state of one part of the simulated operating system. */
export interface ObservableState<State> {
  get: () => State;
  set: (changes: Partial<State>) => void;
  subscribe: (listener: () => void) => Unsubscribe;
}

/** `name` identifies the state where it is persisted. `initialState` must be JSON. */
export type CreateState = <State extends object>(
  name: string,
  initialState: State,
) => ObservableState<State>;

export function createObservableState<State extends object>(
  initialState: State,
): ObservableState<State> {
  const listeners = new Set<() => void>();
  let state = initialState;

  return {
    get: () => state,
    set(changes) {
      state = { ...state, ...changes };
      for (const listener of listeners) {
        listener();
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Calls `listener` after each change of `state` that changes the result of `getValue`. */
export function subscribeToValue<Value>(
  state: Pick<ObservableState<object>, "subscribe">,
  getValue: () => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  let previousValue = getValue();
  return state.subscribe(() => {
    const value = getValue();
    if (value !== previousValue) {
      previousValue = value;
      listener(value);
    }
  });
}
