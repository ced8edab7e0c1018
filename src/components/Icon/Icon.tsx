import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";

import type { ColorName } from "src/style/colors";
import { size as sizes } from "src/style/layout";
import { useAppTheme } from "src/style/themes";

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, color = "text", size = sizes.icon }: Props): ReactElement {
  const { colors } = useAppTheme();
  return <Ionicons aria-hidden name={name} color={colors[color]} size={size} />;
}
