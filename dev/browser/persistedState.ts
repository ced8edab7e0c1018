import { createObservableState, type CreateState } from "dev/fakes/observableState";

/** Persists the simulated operating system's state across a page reload, which is a cold start. */
export function createPersistedStateFactory(keyPrefix: string): CreateState {
  return (name, initialState) => {
    const key = `${keyPrefix}:${name}`;
    const storedState = JSON.parse(localStorage.getItem(key) ?? "{}") as object;
    const state = createObservableState({ ...initialState, ...storedState });
    state.subscribe(() => localStorage.setItem(key, JSON.stringify(state.get())));
    return state;
  };
}
