import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { Button, type ButtonAction } from "src/components/Button/Button";
import { createStyles } from "src/components/ConfirmSheet/ConfirmSheet.styles";
import { Sheet } from "src/components/Sheet/Sheet";
import { useStyles } from "src/hooks/useStyles";

interface Choice extends ButtonAction {
  variant?: "filled" | "soft" | "danger";
  disabled?: boolean;
  isLoading?: boolean;
}

interface Props {
  title: string;
  message: string;
  choices: Choice[];
  cancelTitle?: string;
  onCancel: () => void;
  /** Shown between the message and the choices, such as an error Banner. */
  children?: ReactNode;
}

export function ConfirmSheet(props: Props): ReactElement {
  const { title, message, choices, cancelTitle = "Cancel", onCancel, children } = props;
  const styles = useStyles(createStyles);
  // Closing the sheet would not stop a deletion that has started, and would hide its failure.
  const isDeleting = choices.some(({ variant, isLoading }) => variant === "danger" && isLoading);

  return (
    <Sheet title={title} onDismiss={isDeleting ? () => undefined : onCancel}>
      <AppText color="textSecondary">{message}</AppText>
      {children}
      <View style={styles.choices}>
        {choices.map((choice) => (
          <Button
            key={choice.title}
            style={choice.variant === "danger" && styles.dangerChoice}
            {...choice}
          />
        ))}
        <Button variant="quiet" title={cancelTitle} disabled={isDeleting} onPress={onCancel} />
      </View>
    </Sheet>
  );
}
