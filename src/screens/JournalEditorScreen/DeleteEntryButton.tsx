import { type ReactElement, useState } from "react";

import { Banner } from "src/components/Banner/Banner";
import { ConfirmSheet } from "src/components/ConfirmSheet/ConfirmSheet";
import { IconButton } from "src/components/IconButton/IconButton";
import type { AsyncAction } from "src/hooks/useAsyncAction";
import { useStyles } from "src/hooks/useStyles";
import { createStyles } from "src/screens/JournalEditorScreen/JournalEditorScreen.styles";

export function DeleteEntryButton({ deleteEntry }: { deleteEntry: AsyncAction<[]> }): ReactElement {
  const styles = useStyles(createStyles);
  const [isConfirming, setIsConfirming] = useState(false);
  const { run, isRunning, hasFailed } = deleteEntry;

  return (
    <>
      <IconButton
        icon="trash-outline"
        color="textSecondary"
        label="Delete entry"
        onPress={() => setIsConfirming(true)}
        style={styles.deleteButton}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Delete this entry?"
          message="It will be removed from your journal and timeline. This can’t be undone."
          choices={[{ title: "Delete", variant: "danger", isLoading: isRunning, onPress: run }]}
          onCancel={() => setIsConfirming(false)}
        >
          {hasFailed && (
            <Banner tone="error" message="The entry wasn’t deleted. Please try again." />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
