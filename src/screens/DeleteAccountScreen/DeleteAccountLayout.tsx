import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";

import { Screen } from "src/components/Screen/Screen";
import { ScreenHeader } from "src/components/ScreenHeader/ScreenHeader";

interface Props {
  footer: ReactNode;
  children: ReactNode;
}

export function DeleteAccountLayout({ footer, children }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen
      header={<ScreenHeader title="Delete account" onBack={() => navigation.goBack()} />}
      footer={footer}
    >
      {children}
    </Screen>
  );
}
