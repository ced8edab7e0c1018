import type { ReactElement } from "react";

import { Banner } from "src/components/Banner/Banner";
import { ConfirmSheet } from "src/components/ConfirmSheet/ConfirmSheet";
import { formatCount } from "src/domain/formatting";
import { useAppDispatch, useAppSelector } from "src/hooks/store";
import { useAsyncAction } from "src/hooks/useAsyncAction";
import { signOut } from "src/redux/account/signOut";
import { selectSignedInUser } from "src/redux/auth/authSlice";
import { unlockJournal } from "src/redux/journalLock/journalLockThunks";
import { clearLocalData } from "src/redux/localData/clearLocalData";
import type { RootState } from "src/redux/rootReducer";
import { selectPendingRowCount, selectSyncStatus } from "src/redux/sync/syncSlice";
import { ExportNotice } from "src/screens/YourDataScreen/ExportNotice";
import type { ExportAction } from "src/screens/YourDataScreen/useExport";

function selectLossWarning(state: RootState): string {
  if (!selectSignedInUser(state) || selectSyncStatus(state) === "needsAccountChoice") {
    return "This phone isn’t syncing with an account, so there is no other copy of anything you haven’t exported or synced.";
  }
  const pendingRowCount = selectPendingRowCount(state);
  const pendingText =
    pendingRowCount > 0
      ? `${formatCount(pendingRowCount, "change hasn’t", "changes haven’t")} synced yet and will be lost.`
      : "Everything has synced, apart from drafts and settings.";
  return `${pendingText} You’ll be signed out, and your account keeps what it has.`;
}

interface Props {
  exportAction: ExportAction;
  onClose: () => void;
}

export function DeleteDataSheet({ exportAction, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const lossWarning = useAppSelector(selectLossWarning);
  const deletion = useAsyncAction(async () => {
    if (await dispatch(unlockJournal())) {
      await dispatch(signOut());
      await dispatch(clearLocalData());
    }
  });

  return (
    <ConfirmSheet
      title="Delete everything on this phone?"
      message={`Your journal, prayers, reminders and guarded apps will be removed. ${lossWarning}`}
      choices={[
        {
          title: "Export first",
          variant: "soft",
          disabled: deletion.isRunning,
          isLoading: exportAction.isRunning,
          onPress: exportAction.run,
        },
        {
          title: "Delete everything",
          variant: "danger",
          // An export that overlaps the deletion would miss rows.
          disabled: exportAction.isRunning,
          isLoading: deletion.isRunning,
          onPress: deletion.run,
        },
      ]}
      onCancel={onClose}
    >
      <ExportNotice exportAction={exportAction} />
      {deletion.hasFailed && (
        <Banner tone="error" message="Not everything could be deleted. Please try again." />
      )}
    </ConfirmSheet>
  );
}
