import { type ReactElement, useState } from "react";

import { AppText } from "src/components/AppText/AppText";
import { ListRow } from "src/components/ListRow/ListRow";
import { ListSection } from "src/components/ListSection/ListSection";
import { Screen } from "src/components/Screen/Screen";
import { ScreenHeader } from "src/components/ScreenHeader/ScreenHeader";
import type { RootScreenProps } from "src/navigation/routes";
import { DeleteDataSheet } from "src/screens/YourDataScreen/DeleteDataSheet";
import { ExportNotice } from "src/screens/YourDataScreen/ExportNotice";
import { useExport } from "src/screens/YourDataScreen/useExport";

export function YourDataScreen({ navigation }: RootScreenProps<"YourData">): ReactElement {
  const exportAction = useExport();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  return (
    <Screen header={<ScreenHeader title="Your data" onBack={navigation.goBack} />}>
      <AppText color="textSecondary">
        What you write here is yours. Take a copy whenever you like, and bring it back on any phone.
      </AppText>
      {!isConfirmingDeletion && <ExportNotice exportAction={exportAction} />}

      <ListSection
        title="Keep a copy"
        footnote="The file isn’t encrypted. Anyone who has it can read your journal, so keep it somewhere private."
      >
        <ListRow
          icon="share-outline"
          title="Export"
          subtitle={
            exportAction.isRunning
              ? "Preparing your file…"
              : "Journal, prayers, gate history and settings in one JSON file"
          }
          onPress={exportAction.run}
        />
        <ListRow
          icon="download-outline"
          title="Import"
          subtitle="Add what’s in an export to this phone"
          onPress={() => navigation.navigate("Import")}
        />
      </ListSection>

      <ListSection
        title="Start over"
        footnote="This doesn’t delete an account or cancel a subscription."
      >
        <ListRow
          icon="trash-outline"
          variant="danger"
          title="Delete all local data"
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </ListSection>

      {isConfirmingDeletion && (
        <DeleteDataSheet
          exportAction={exportAction}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}
