import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAppSelector } from "src/hooks/store";
import { selectSyncStatus } from "src/redux/sync/syncSlice";
import { AccountChoiceScreen } from "src/screens/AccountChoiceScreen/AccountChoiceScreen";

/** Covers `children`, which keep their state, while the rows belong to another account. */
export function AccountChoiceBoundary({ children }: { children: ReactNode }): ReactElement {
  const needsChoice = useAppSelector((state) => selectSyncStatus(state) === "needsAccountChoice");

  return (
    <>
      <View aria-hidden={needsChoice} collapsable={false} style={StyleSheet.absoluteFill}>
        {children}
      </View>
      {needsChoice && (
        <View style={StyleSheet.absoluteFill}>
          <AccountChoiceScreen />
        </View>
      )}
    </>
  );
}
