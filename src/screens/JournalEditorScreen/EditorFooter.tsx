import type { ReactElement } from "react";

import { JOURNAL_BODY_MAX_LENGTH } from "contracts/rows";
import { AppText } from "src/components/AppText/AppText";
import { Banner } from "src/components/Banner/Banner";
import { Button } from "src/components/Button/Button";
import { FieldError } from "src/components/FieldError/FieldError";
import { RetryBanner } from "src/components/RetryBanner/RetryBanner";
import { formatCount } from "src/domain/formatting";
import type { JournalErrors } from "src/domain/journal/journalValidation";
import type { JournalEditorState } from "src/screens/JournalEditorScreen/useJournalEditor";

const MIN_LENGTH_FOR_COUNTER = 9000;

/** Names an invalid field that may be scrolled out of view. */
function getInvalidFieldName(errors: JournalErrors): string | undefined {
  if (errors.answeredOn) {
    return "dates";
  }
  return errors.title ? "title" : undefined;
}

/** Holds the body's counter and error, so that they stay in view however long the text is. */
export function EditorFooter({ editor }: { editor: JournalEditorState }): ReactElement {
  const { draft, errors, hasAttemptedSave, save } = editor;
  const bodyLength = draft.values.body.length;
  const remainingCount = JOURNAL_BODY_MAX_LENGTH - bodyLength;
  const invalidFieldName = getInvalidFieldName(errors);

  return (
    <>
      {bodyLength >= MIN_LENGTH_FOR_COUNTER && remainingCount >= 0 && (
        <AppText variant="secondary" color="textSecondary" align="right">
          {`${formatCount(remainingCount, "character")} left`}
        </AppText>
      )}
      {(hasAttemptedSave || remainingCount < 0) && <FieldError message={errors.body} />}
      {hasAttemptedSave && invalidFieldName && (
        <FieldError message={`Check the ${invalidFieldName} above before saving.`} />
      )}
      <RetryBanner action={save} message="Saving didn’t finish. Nothing is lost." />
      {editor.hasAutosaveFailed && !save.hasFailed && (
        <Banner tone="error" message="A draft couldn’t be kept. Save before you leave." />
      )}
      <Button title="Save" isLoading={save.isRunning} onPress={save.run} />
    </>
  );
}
