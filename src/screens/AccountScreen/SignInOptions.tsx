import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { Button } from "src/components/Button/Button";
import { GoogleSignInButton } from "src/components/GoogleSignInButton/GoogleSignInButton";
import { useAccountAction } from "src/hooks/useAccountAction";
import { useServices } from "src/hooks/useServices";
import { useStyles } from "src/hooks/useStyles";
import { sendEmailLink } from "src/redux/account/emailLinks";
import { signInWithApple, signInWithGoogle } from "src/redux/account/signIn";
import { AccountLayout } from "src/screens/AccountScreen/AccountLayout";
import { createStyles } from "src/screens/AccountScreen/AccountScreen.styles";
import { AccountSummary } from "src/screens/AccountScreen/AccountSummary";
import { EmailForm } from "src/screens/AccountScreen/EmailForm";
import { SyncDisclosure } from "src/screens/AccountScreen/SyncDisclosure";

export function SignInOptions(): ReactElement {
  const styles = useStyles(createStyles);
  const { components, identityProviders } = useServices();
  const action = useAccountAction<"email" | "provider">();

  return (
    <AccountLayout action={action}>
      <AccountSummary
        icon="cloud"
        title="Take it with you"
        message="Back up your journal and keep it on every phone. Signing in is optional."
      />
      <EmailForm
        submitTitle="Email me a link"
        isSubmitting={action.runningName === "email"}
        onEdit={action.clearError}
        onSubmit={(email) => action.run("email", sendEmailLink({ email, purpose: "signIn" }))}
      />
      <View style={styles.separator}>
        <View style={styles.separatorLine} />
        <AppText variant="secondary" color="textSecondary">
          or
        </AppText>
        <View style={styles.separatorLine} />
      </View>
      {action.runningName === "provider" ? (
        <Button variant="outlined" title="Signing in…" isLoading onPress={action.retry} />
      ) : (
        <>
          {identityProviders.isAppleAvailable() && (
            <components.AppleSignInButton
              onPress={() => action.run("provider", signInWithApple())}
            />
          )}
          <GoogleSignInButton onPress={() => action.run("provider", signInWithGoogle())} />
        </>
      )}
      <SyncDisclosure />
    </AccountLayout>
  );
}
