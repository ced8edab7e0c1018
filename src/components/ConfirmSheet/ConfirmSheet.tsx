import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import type { ActionProps } from "src/components/Banner/Banner";
import { Button } from "src/components/Button/Button";
import { createStyles } from "src/components/ConfirmSheet/ConfirmSheet.styles";
import { Sheet } from "src/components/Sheet/Sheet";
import { useStyles } from "src/hooks/useStyles";

interface Choice extends ActionProps {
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

  return (
    <Sheet title={title} onDismiss={onCancel}>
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
        <Button variant="quiet" title={cancelTitle} onPress={onCancel} />
      </View>
    </Sheet>
  );
}
