import { type ReactElement, type Ref, useRef } from "react";
import { Pressable, TextInput, type TextInputProps } from "react-native";

import type { JournalKind } from "contracts/rows";
import { getLocalDate } from "contracts/timeZones";
import { AppText } from "src/components/AppText/AppText";
import { FieldError } from "src/components/FieldError/FieldError";
import { formatDate } from "src/domain/formatting";
import { useAppSelector } from "src/hooks/store";
import { useStyles } from "src/hooks/useStyles";
import { selectTimeZone } from "src/redux/device/deviceSlice";
import { createStyles } from "src/screens/JournalEditorScreen/JournalEditorScreen.styles";
import type { JournalEditorState } from "src/screens/JournalEditorScreen/useJournalEditor";
import { useAppTheme } from "src/style/themes";
import { getMaxFontScale, type TextVariant, typography } from "src/style/typography";

const BODY_PLACEHOLDERS: Record<JournalKind, string> = {
  reflection: "What is on your heart today?",
  answered_prayer: "What did you ask, and what happened?",
  prayer_note: "What stayed with you from your prayer?",
};

interface InputProps extends TextInputProps {
  variant: TextVariant;
  ref?: Ref<TextInput>;
}

/** Borderless, and as tall as its text. It has no `maxLength`, which would cut a paste silently. */
function AutoHeightInput({ variant, ...inputProps }: InputProps): ReactElement {
  const styles = useStyles(createStyles);
  const { colors } = useAppTheme();

  return (
    <TextInput
      accessible
      multiline
      scrollEnabled={false}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accent}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[typography[variant], styles.input]}
      {...inputProps}
    />
  );
}

export function EntryTextFields({ editor }: { editor: JournalEditorState }): ReactElement {
  const styles = useStyles(createStyles);
  const { draft, errors, isClosing, changeValues } = editor;
  const date = getLocalDate(draft.createdAt, useAppSelector(selectTimeZone));
  const bodyInputRef = useRef<TextInput>(null);
  const focusBody = (): void => bodyInputRef.current?.focus();

  return (
    <>
      <AppText variant="caption" color="accent" style={styles.date}>
        {formatDate(date, "dddd, MMMM D, YYYY")}
      </AppText>
      <AutoHeightInput
        variant="display"
        aria-label="Title"
        placeholder="Title (optional)"
        enterKeyHint="next"
        submitBehavior="submit"
        readOnly={isClosing}
        value={draft.values.title}
        onChangeText={(title) => changeValues({ title })}
        onSubmitEditing={focusBody}
      />
      <FieldError message={errors.title} />
      <AutoHeightInput
        ref={bodyInputRef}
        variant="journal"
        aria-label="Entry"
        placeholder={BODY_PLACEHOLDERS[draft.values.kind]}
        autoFocus={draft.isNew}
        readOnly={isClosing}
        value={draft.values.body}
        onChangeText={(body) => changeValues({ body })}
      />
      <Pressable aria-hidden accessible={false} onPress={focusBody} style={styles.blankArea} />
    </>
  );
}
