import { Portal } from "@gorhom/portal";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { Keyboard } from "react-native";

import { SheetPanel } from "src/components/Sheet/SheetPanel";
import { useBackHandler } from "src/hooks/useBackHandler";

export interface SheetProps {
  title: string;
  onDismiss: () => void;
  /** Rendered at the app's root, outside the navigator: they cannot use the screen's navigation. */
  children: ReactNode;
}

/**
 * A bottom sheet that is open while it is mounted. It is not a Modal, because a Modal has its own
 * window and would cover the Gate.
 */
export function Sheet(props: SheetProps): ReactElement {
  useBackHandler(props.onDismiss);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <SheetPanel {...props} />
    </Portal>
  );
}
