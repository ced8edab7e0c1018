import { usePreventRemove } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Screen } from "src/components/Screen/Screen";
import { ScreenHeader } from "src/components/ScreenHeader/ScreenHeader";
import type { RootScreenProps } from "src/navigation/routes";
import { ImportFooter } from "src/screens/ImportScreen/ImportFooter";
import { ImportStepContent } from "src/screens/ImportScreen/ImportStepContent";
import { useImport } from "src/screens/ImportScreen/useImport";

export function ImportScreen({ navigation }: RootScreenProps<"Import">): ReactElement {
  const flow = useImport();
  // The previous screen can export or delete all data, which must not overlap an import.
  usePreventRemove(flow.confirmImport.isRunning, () => undefined);

  return (
    <Screen
      header={<ScreenHeader title="Import" onBack={navigation.goBack} />}
      footer={<ImportFooter flow={flow} onDone={navigation.goBack} />}
    >
      <ImportStepContent step={flow.step} />
    </Screen>
  );
}
