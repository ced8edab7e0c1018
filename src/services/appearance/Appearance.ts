import type { Settings } from "src/domain/settings";

export interface Appearance {
  /** Applies `theme` to native views, such as the keyboard and the date picker. */
  setTheme(theme: Settings["theme"]): void;
}
