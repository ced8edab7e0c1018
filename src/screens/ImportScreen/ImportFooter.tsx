import type { ReactElement } from "react";

import { Banner } from "src/components/Banner/Banner";
import { Button } from "src/components/Button/Button";
import type { ImportFlow } from "src/screens/ImportScreen/useImport";

interface Props {
  flow: ImportFlow;
  onDone: () => void;
}

export function ImportFooter({ flow, onDone }: Props): ReactElement {
  const { step, chooseFile, confirmImport } = flow;

  if (step.name === "finished" || step.name === "upToDate") {
    return <Button title="Done" onPress={onDone} />;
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
