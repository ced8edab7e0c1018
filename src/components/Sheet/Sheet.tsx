import { ChangeSheetCountContext } from "src/components/Sheet/SheetProvider";
import { Portal } from "@gorhom/portal";
import { useIsFocused } from "@react-navigation/native";
import { createContext, type ReactElement, type ReactNode, use, useEffect } from "react";
import { Keyboard } from "react-native";

import { SheetPanel } from "src/components/Sheet/SheetPanel";
import { useBackHandler } from "src/hooks/useBackHandler";

export interface SheetProps {
  title: string;
  onDismiss: () => void;
  /** Rendered at the app's root, outside the navigator: they cannot use the screen's navigation. */
  children: ReactNode;
}

/** True below a cover, such as the journal lock, which a sheet would otherwise appear above. */
export const AreSheetsHiddenContext = createContext(false);

/**
 * A bottom sheet that is open while it is mounted and its screen is focused. It is not a Modal,
 * because a Modal has its own window and would cover the Gate.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const isFocused = useIsFocused();
  return use(AreSheetsHiddenContext) || !isFocused ? null : <VisibleSheet {...props} />;
}

function VisibleSheet(props: SheetProps): ReactElement {
  const changeSheetCount = use(ChangeSheetCountContext);
  useBackHandler(props.onDismiss);
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    changeSheetCount(1);
    return () => changeSheetCount(-1);
  }, [changeSheetCount]);

  return (
    <Portal>
      <SheetPanel {...props} />
    </Portal>
  );
}
