import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { ConfirmSheet } from "src/components/ConfirmSheet/ConfirmSheet";

/** While it is mounted, leaving the screen asks for confirmation. */
export function DiscardChangesGuard(): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <ConfirmSheet
        title="Leave without saving?"
        message="Your changes on this screen will be lost."
        choices={[
          {
            title: "Discard changes",
            variant: "danger",
            onPress: () => navigation.dispatch(blockedAction),
          },
        ]}
        cancelTitle="Keep editing"
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}
