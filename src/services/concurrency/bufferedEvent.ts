import type { Unsubscribe } from "src/services/Unsubscribe";

interface BufferedEvent<Value> {
  emit: (value: Value) => void;
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
}

/** An event with one listener. The latest value emitted without one goes to the next listener. */
export function createBufferedEvent<Value>(): BufferedEvent<Value> {
  let currentListener: ((value: Value) => void) | null = null;
  let bufferedValue: Value | undefined;

  return {
    emit(value) {
      bufferedValue = currentListener ? undefined : value;
      currentListener?.(value);
    },
    subscribe(listener) {
      const value = bufferedValue;
      bufferedValue = undefined;
      currentListener = listener;
      if (value !== undefined) {
        listener(value);
      }
      return () => {
        if (currentListener === listener) {
          currentListener = null;
        }
      };
    },
  };
}
