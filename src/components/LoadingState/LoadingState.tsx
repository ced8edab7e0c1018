import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { styles } from "src/components/LoadingState/LoadingState.styles";
import { useAppTheme } from "src/style/themes";

export function LoadingState({ message }: { message: string }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <AppText variant="secondary" color="textSecondary" align="center">
        {message}
      </AppText>
    </View>
  );
}
