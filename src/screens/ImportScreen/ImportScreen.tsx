import { usePreventRemove } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Banner } from "src/components/Banner/Banner";
import { Button } from "src/components/Button/Button";
import { EmptyState } from "src/components/EmptyState/EmptyState";
import { Screen } from "src/components/Screen/Screen";
import { ScreenHeader } from "src/components/ScreenHeader/ScreenHeader";
import type { RootScreenProps } from "src/navigation/routes";
import { ImportSummary } from "src/screens/ImportScreen/ImportSummary";
import { type ImportStep, useImport } from "src/screens/ImportScreen/useImport";

function ImportStepContent({ step }: { step: ImportStep }): ReactElement {
  switch (step.name) {
    case "start": {
      return (
        <EmptyState
          icon="download-outline"
          title="Bring your journal back"
          message="Choose a file that Doorpost exported. You’ll see what it adds before anything changes."
        />
      );
    }
    case "rejected": {
      return (
        <EmptyState icon="document-outline" title="Nothing was imported" message={step.message} />
      );
    }
    case "preview": {
      return <ImportSummary content={step.content} preview={step.preview} />;
    }
    case "upToDate": {
      return (
        <EmptyState
          icon="checkmark"
          title="Nothing to add"
          message="This file has nothing new for this phone."
        />
      );
    }
    case "finished": {
      return (
        <EmptyState
          icon="checkmark"
          title="Import complete"
          message="It’s all here, beside what you already had."
        />
      );
    }
  }
}

export function ImportScreen({ navigation }: RootScreenProps<"Import">): ReactElement {
  const { step, chooseFile, confirmImport } = useImport();
  // The previous screen can export or delete all data, which must not overlap an import.
  usePreventRemove(confirmImport.isRunning, () => undefined);

  function renderFooter(): ReactElement {
    if (step.name === "finished" || step.name === "upToDate") {
      return <Button title="Done" onPress={navigation.goBack} />;
    }
    if (step.name === "preview") {
      return (
        <>
          {confirmImport.hasFailed && (
            <Banner
              tone="error"
              message="The import stopped partway, and nothing was lost. Check that your phone has free space, then try again to add the rest."
            />
          )}
          <Button
            title="Add to this phone"
            isLoading={confirmImport.isRunning}
            onPress={() => confirmImport.run(step.content)}
          />
        </>
      );
    }
    return (
      <>
        {chooseFile.hasFailed && (
          <Banner tone="error" message="The file couldn’t be opened. Please try again." />
        )}
        <Button
          title={step.name === "start" ? "Choose a file" : "Choose another file"}
          isLoading={chooseFile.isRunning}
          onPress={chooseFile.run}
        />
      </>
    );
  }

  return (
    <Screen
      header={<ScreenHeader title="Import" onBack={navigation.goBack} />}
      footer={renderFooter()}
    >
      <ImportStepContent step={step} />
    </Screen>
  );
}
