import { legacy_createStore as createStore, type Store } from "@reduxjs/toolkit";
import { useSyncExternalStore } from "react";

import type { PrayerStep } from "contracts/content";
import {
  INITIAL_PLAYBACK,
  type Playback,
  type PlaybackAction,
  reducePlayback,
} from "src/domain/prayer/prayerPlayback";

export type PlaybackStore = Store<Playback, PlaybackAction>;

/** Each player has its own store, so that a tick re-renders only the components that select it. */
export function createPlaybackStore(steps: PrayerStep[]): PlaybackStore {
  return createStore((playback: Playback | undefined, action: PlaybackAction) =>
    playback ? reducePlayback(steps, playback, action) : INITIAL_PLAYBACK,
  );
}

export function usePlaybackField<Field extends keyof Playback>(
  store: PlaybackStore,
  field: Field,
): Playback[Field] {
  return useSyncExternalStore(
    (listener) => store.subscribe(listener),
    () => store.getState()[field],
  );
}
