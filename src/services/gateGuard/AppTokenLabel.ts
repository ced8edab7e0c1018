import type { StyleProp, ViewStyle } from "react-native";

/** iOS reveals an app's icon and name only to a system view, which draws them from its token. */
export interface AppTokenLabelProps {
  platformToken: string;
  variant: "icon" | "title";
  color: string;
  style?: StyleProp<ViewStyle>;
}
