import { type ReactElement, useEffect, useState } from "react";

import { AccountFailureBanner } from "src/components/AccountFailureBanner/AccountFailureBanner";
import { Button } from "src/components/Button/Button";
import { ConfirmSheet } from "src/components/ConfirmSheet/ConfirmSheet";
import { useAppDispatch, useAppSelector } from "src/hooks/store";
import { useAccountAction } from "src/hooks/useAccountAction";
import { useStyles } from "src/hooks/useStyles";
import type { RootScreenProps } from "src/navigation/routes";
import { getAccountErrorCode } from "src/redux/account/accountErrors";
import { linkDiscarded, selectReceivedLink } from "src/redux/account/accountSlice";
import { deleteAccount, type LocalDataChoice } from "src/redux/account/deleteAccount";
import { selectIsAuthRestored, selectSignedInUser } from "src/redux/auth/authSlice";
import { DeleteAccountLayout } from "src/screens/DeleteAccountScreen/DeleteAccountLayout";
import { createStyles } from "src/screens/DeleteAccountScreen/DeleteAccountScreen.styles";
import { DeletionEffects } from "src/screens/DeleteAccountScreen/DeletionEffects";
import { Reauthentication } from "src/screens/DeleteAccountScreen/Reauthentication";

type Step = "overview" | "localDataQuestion" | "reauthentication";

export function DeleteAccountScreen({
  navigation,
}: RootScreenProps<"DeleteAccount">): ReactElement | null {
  const dispatch = useAppDispatch();
  const styles = useStyles(createStyles);
  const user = useAppSelector(selectSignedInUser);
  const isSignedOut = useAppSelector(selectIsAuthRestored) && user === null;
  const link = useAppSelector(selectReceivedLink);
  const action = useAccountAction<"delete">();
  const [step, setStep] = useState<Step>("overview");

  useEffect(
    () => navigation.addListener("beforeRemove", () => dispatch(linkDiscarded())),
    [dispatch, navigation],
  );

  useEffect(() => {
    if (isSignedOut) {
      navigation.popTo("Account");
    }
  }, [isSignedOut, navigation]);

  function startDeletion(localDataChoice: LocalDataChoice): void {
    setStep("overview");
    action.run("delete", async () => {
      try {
        await dispatch(deleteAccount(localDataChoice));
      } catch (error) {
        if (getAccountErrorCode(error) !== "recent-sign-in-required") {
          throw error;
        }
        setStep("reauthentication");
      }
    });
  }

  if (!user) {
    return null;
  }
  // Stored as the step, so that sending a new link, which discards this one, does not end the step.
  if (link && step !== "reauthentication") {
    setStep("reauthentication");
  }
  if (step === "reauthentication") {
    return (
      <Reauthentication user={user} link={link} onSuccess={() => setStep("localDataQuestion")} />
    );
  }
  return (
    <DeleteAccountLayout
      footer={
        <>
          {action.errorCode && (
            <AccountFailureBanner errorCode={action.errorCode} onRetry={action.retry} />
          )}
          <Button
            variant="danger"
            title={action.runningName ? "Deleting…" : "Delete my account"}
            isLoading={action.runningName !== null}
            style={styles.deleteButton}
            onPress={() => setStep("localDataQuestion")}
          />
        </>
      }
    >
      <DeletionEffects email={user.email} />
      {step === "localDataQuestion" && (
        <ConfirmSheet
          title="Keep your data on this phone?"
          message="Your account is deleted either way. Erasing also removes your journal, prayers, guarded apps and settings from this phone, for good."
          choices={[
            {
              title: "Delete account, keep data",
              variant: "soft",
              onPress: () => startDeletion("keep"),
            },
            {
              title: "Delete account, erase data",
              variant: "danger",
              onPress: () => startDeletion("erase"),
            },
          ]}
          onCancel={() => setStep("overview")}
        />
      )}
    </DeleteAccountLayout>
  );
}
