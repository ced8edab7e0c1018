import type { RefObject } from "react";
import type { View } from "react-native";

export interface Sharing {
  shareText(text: string): Promise<void>;
  /** The view must have `collapsable={false}`, or Android may remove it from the view hierarchy. */
  shareViewAsImage(viewRef: RefObject<View | null>): Promise<void>;
}
