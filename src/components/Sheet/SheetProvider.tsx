import { PortalProvider } from "@gorhom/portal";
import { createContext, type ReactElement, type ReactNode, useReducer } from "react";
import { StyleSheet, View } from "react-native";

/** Adds its argument to the count of open sheets. */
export const ChangeSheetCountContext = createContext<(change: number) => void>(() => undefined);

/** Renders sheets above `children`, which screen readers skip while a sheet is open. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [sheetCount, changeSheetCount] = useReducer(
    (count: number, change: number) => count + change,
    0,
  );

  return (
    <ChangeSheetCountContext value={changeSheetCount}>
      <PortalProvider>
        <View aria-hidden={sheetCount > 0} collapsable={false} style={StyleSheet.absoluteFill}>
          {children}
        </View>
      </PortalProvider>
    </ChangeSheetCountContext>
  );
}
