import { type ReactElement, useState } from "react";
import { View } from "react-native";
import * as v from "valibot";

import { Button } from "src/components/Button/Button";
import { TextField } from "src/components/TextField/TextField";
import { emailAddressSchema } from "src/domain/emailAddress";
import { useStyles } from "src/hooks/useStyles";
import { createStyles } from "src/screens/AccountScreen/AccountScreen.styles";

interface Props {
  submitTitle: string;
  isSubmitting: boolean;
  /** The server's objection to the submitted address. */
  submitError?: string;
  onEdit: (text: string) => void;
  onSubmit: (email: string) => void;
}

export function EmailForm(props: Props): ReactElement {
  const { submitTitle, isSubmitting, submitError, onEdit, onSubmit } = props;
  const styles = useStyles(createStyles);
  const [text, setText] = useState("");
  const [validationError, setValidationError] = useState<string>();

  function changeText(nextText: string): void {
    setText(nextText);
    setValidationError(undefined);
    onEdit(nextText);
  }

  function submitForm(): void {
    const result = v.safeParse(emailAddressSchema, text, { abortPipeEarly: true });
    if (result.success) {
      onSubmit(result.output);
    } else {
      setValidationError(result.issues[0].message);
    }
  }

  return (
    <View style={styles.emailForm}>
      <TextField
        label="Email address"
        placeholder="name@example.com"
        value={text}
        error={validationError ?? submitError}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onChangeText={changeText}
        onSubmitEditing={submitForm}
      />
      <Button title={submitTitle} isLoading={isSubmitting} onPress={submitForm} />
    </View>
  );
}
