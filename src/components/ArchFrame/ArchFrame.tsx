import { styles } from "src/components/ArchFrame/ArchFrame.styles";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { radius } from "src/style/layout";

interface Props {
  width: number;
  backgroundColor: string;
  /** Must be at least half of `width` high. */
  children: ReactNode;
}

/** Clips its children to the shape of a doorway. */
export function ArchFrame({ width, backgroundColor, children }: Props): ReactElement {
  const corners = {
    borderRadius: Math.min(radius.card, width / 10),
    borderTopLeftRadius: width / 2,
    borderTopRightRadius: width / 2,
  };

  return (
    <View style={[styles.frame, corners, { width, backgroundColor }]}>
      {children}
      <View style={[styles.outline, corners]} />
    </View>
  );
}
