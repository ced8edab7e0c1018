import type { Simulator } from "test/e2e/support/browser";

/** A string or pattern taps the button with that accessible name. */
export type Step = string | RegExp | ((simulator: Simulator) => Promise<unknown>);

/** The name of a screenshot, then the steps that lead to it from the previous scene. */
export type Scene = [name: string, ...steps: Step[]];

/** Scenes that follow each other on one phone, which starts erased. */
export type Flow = Scene[];
