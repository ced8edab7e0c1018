import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { Button } from "src/components/Button/Button";
import { useStyles } from "src/hooks/useStyles";
import { createStyles } from "src/screens/AccountScreen/AccountScreen.styles";

export function SyncDisclosure(): ReactElement {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.disclosure}>
      <AppText variant="secondary" color="textSecondary" align="center">
        Sync uploads your journal, prayers, saved items, reminders, guarded apps and gate history.
        It isn’t end-to-end encrypted, so those who run Doorpost’s server could read it.
      </AppText>
      <Button
        variant="text"
        size="small"
        title="Privacy policy"
        onPress={() => navigation.navigate("PrivacyPolicy")}
      />
    </View>
  );
}
