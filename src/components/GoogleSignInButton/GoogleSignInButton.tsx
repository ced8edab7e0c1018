import type { ReactElement } from "react";

import { AppText } from "src/components/AppText/AppText";
import { GoogleLogo } from "src/components/GoogleSignInButton/GoogleLogo";
import { createStyles } from "src/components/GoogleSignInButton/GoogleSignInButton.styles";
import { Touchable } from "src/components/Touchable/Touchable";
import { useStyles } from "src/hooks/useStyles";

export function GoogleSignInButton({ onPress }: { onPress: () => void }): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Touchable role="button" onPress={onPress} style={styles.button}>
      <GoogleLogo />
      <AppText variant="button" align="center" style={styles.title}>
        Continue with Google
      </AppText>
    </Touchable>
  );
}
