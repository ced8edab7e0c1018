import type { ReactElement } from "react";
import { View } from "react-native";

import { createStyles } from "src/components/ListSection/ListSection.styles";
import { useStyles } from "src/hooks/useStyles";

export function ListDivider(): ReactElement {
  return <View style={useStyles(createStyles).divider} />;
}
