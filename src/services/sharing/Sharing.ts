import type { View } from "react-native";

export interface Sharing {
  shareText(text: string): Promise<void>;
  /** `view` must have `collapsable={false}`, or Android may remove it from the view hierarchy. */
  shareViewAsImage(view: View): Promise<void>;
}
