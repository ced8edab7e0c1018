import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { Banner } from "src/components/Banner/Banner";
import { ConfirmSheet } from "src/components/ConfirmSheet/ConfirmSheet";
import { useAppSelector } from "src/hooks/store";
import { useAsyncAction } from "src/hooks/useAsyncAction";
import { useServices } from "src/hooks/useServices";
import { selectIsJournalLocked } from "src/redux/journalLock/journalLockSlice";

interface Props {
  onKeep: () => Promise<void>;
  onDiscard: () => Promise<void>;
}

/** While it is mounted, leaving the editor asks whether to keep the text as a draft. */
export function KeepDraftGuard({ onKeep, onDiscard }: Props): ReactElement | null {
  const navigation = useNavigation();
  const { logger } = useServices();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isJournalLocked = useAppSelector(selectIsJournalLocked);

  function leaveEditor(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  const keepDraft = useAsyncAction(async (action: NavigationAction) => {
    await onKeep();
    leaveEditor(action);
  });
  // A storage error must not block leaving the editor. A draft that remains is listed as usual.
  const discardDraft = useAsyncAction(async (action: NavigationAction) => {
    await onDiscard().catch((error: unknown) => logger.logError(error));
    leaveEditor(action);
  });

  usePreventRemove(true, ({ data }) => {
    setBlockedAction(data.action);
    // The lock hides the sheet, so it could not be answered.
    if (isJournalLocked) {
      keepDraft.run(data.action);
    }
  });

  return (
    blockedAction && (
      <ConfirmSheet
        title="Finish this later?"
        message="A draft waits at the top of your Journal, on this phone only."
        choices={[
          { title: "Keep draft", onPress: () => keepDraft.run(blockedAction) },
          {
            title: "Discard changes",
            variant: "danger",
            onPress: () => discardDraft.run(blockedAction),
          },
        ]}
        cancelTitle="Keep writing"
        onCancel={() => setBlockedAction(null)}
      >
        {keepDraft.hasFailed && (
          <Banner tone="error" message="The draft couldn’t be kept. Your words are still here." />
        )}
      </ConfirmSheet>
    )
  );
}
