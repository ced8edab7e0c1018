import type { ReactElement } from "react";

import { JOURNAL_BODY_MAX_LENGTH } from "contracts/rows";
import { AppText } from "src/components/AppText/AppText";
import { Banner } from "src/components/Banner/Banner";
import { Button } from "src/components/Button/Button";
import { FieldError } from "src/components/FieldError/FieldError";
import { formatCount } from "src/domain/formatting";
import type { JournalEditorState } from "src/screens/JournalEditorScreen/useJournalEditor";

const COUNTER_START_LENGTH = 9000;

/** Holds the body's counter and error, so that they stay in view however long the text is. */
export function EditorFooter({ editor }: { editor: JournalEditorState }): ReactElement {
  const { draft, errors, hasAttemptedSave, save } = editor;
  const bodyLength = draft.values.body.length;
  const remainingCount = JOURNAL_BODY_MAX_LENGTH - bodyLength;
  const fieldWithError = (errors.answeredOn && "dates") ?? (errors.title && "title");

  return (
    <>
      {bodyLength >= COUNTER_START_LENGTH && remainingCount >= 0 && (
        <AppText variant="secondary" color="textSecondary" align="right">
          {`${formatCount(remainingCount, "character")} left`}
        </AppText>
      )}
      {(hasAttemptedSave || remainingCount < 0) && <FieldError message={errors.body} />}
      {hasAttemptedSave && fieldWithError && (
        <FieldError message={`Check the ${fieldWithError} above before saving.`} />
      )}
      {save.hasFailed && (
        <Banner
          tone="error"
          message="Saving didn’t finish. Nothing is lost."
          action={{ title: "Retry", onPress: save.run }}
        />
      )}
      {editor.hasAutosaveFailed && !save.hasFailed && (
        <Banner tone="error" message="A draft couldn’t be kept. Save before you leave." />
      )}
      <Button title="Save" isLoading={save.isRunning} onPress={save.run} />
    </>
  );
}
