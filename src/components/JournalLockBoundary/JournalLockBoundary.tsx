import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { styles } from "src/components/JournalLockBoundary/JournalLockBoundary.styles";
import { LockedScreen } from "src/components/JournalLockBoundary/LockedScreen";
import { AreSheetsHiddenContext } from "src/components/Sheet/Sheet";
import { useAppSelector } from "src/hooks/store";
import {
  selectIsJournalHidden,
  selectIsJournalLocked,
} from "src/redux/journalLock/journalLockSlice";

interface Props {
  /** Adds a Back button to the locked screen. */
  onBack?: () => void;
  children: ReactNode;
}

/** Covers a screen while the journal is locked. Once shown, it stays mounted and keeps typed text. */
export function JournalLockBoundary({ onBack, children }: Props): ReactElement {
  const isLocked = useAppSelector(selectIsJournalLocked);
  const isCovered = useAppSelector(selectIsJournalHidden);
  const [wasUnlocked, setWasUnlocked] = useState(!isLocked);
  if (!isLocked && !wasUnlocked) {
    setWasUnlocked(true);
  }

  return (
    <View style={styles.fill}>
      <View aria-hidden={isCovered} collapsable={false} style={styles.fill}>
        <AreSheetsHiddenContext value={isCovered}>{wasUnlocked && children}</AreSheetsHiddenContext>
      </View>
      {isCovered && (
        <View style={StyleSheet.absoluteFill}>
          <LockedScreen onBack={onBack} />
        </View>
      )}
    </View>
  );
}
