import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "src/components/Button/Button";
import type { PurchaseActions } from "src/hooks/usePurchaseActions";
import { useStyles } from "src/hooks/useStyles";
import { createStyles } from "src/screens/PaywallScreen/PaywallScreen.styles";

export function PaywallLinks({ actions }: { actions: PurchaseActions }): ReactElement {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { restore, isBusy } = actions;
  const linkProps = { variant: "text", size: "small", style: styles.link } as const;

  return (
    <View style={styles.links}>
      <Button
        {...linkProps}
        title="Restore purchases"
        disabled={isBusy && !restore.isRunning}
        isLoading={restore.isRunning}
        onPress={restore.run}
      />
      <Button {...linkProps} title="Terms" onPress={() => navigation.navigate("Terms")} />
      <Button {...linkProps} title="Privacy" onPress={() => navigation.navigate("PrivacyPolicy")} />
    </View>
  );
}
