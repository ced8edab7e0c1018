import { type ReactElement, useState } from "react";

import { ListRow } from "src/components/ListRow/ListRow";
import { Toggle } from "src/components/Toggle/Toggle";
import { REPEAT_SAVE_MESSAGE } from "src/domain/failureTexts";
import { useAppDispatch, useAppSelector } from "src/hooks/store";
import { useAsyncAction } from "src/hooks/useAsyncAction";
import { selectIsJournalLockEnabled } from "src/redux/journalLock/journalLockSlice";
import { disableJournalLock, enableJournalLock } from "src/redux/journalLock/journalLockThunks";

export function JournalLockRow(): ReactElement {
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector(selectIsJournalLockEnabled);
  const [isPasscodeMissing, setIsPasscodeMissing] = useState(false);

  const toggleLock = useAsyncAction(async () => {
    if (isEnabled) {
      await dispatch(disableJournalLock());
    } else {
      setIsPasscodeMissing((await dispatch(enableJournalLock())) === "unavailable");
    }
  });
  const passcodeError = isPasscodeMissing
    ? "Set a passcode in your phone’s settings first."
    : undefined;

  return (
    <ListRow
      icon="lock-closed-outline"
      title="Journal lock"
      subtitle="Your face, fingerprint or passcode"
      error={toggleLock.hasFailed ? REPEAT_SAVE_MESSAGE : passcodeError}
      control={<Toggle label="Journal lock" isOn={isEnabled} onChange={() => toggleLock.run()} />}
    />
  );
}
