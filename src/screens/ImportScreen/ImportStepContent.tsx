import type { ReactElement } from "react";

import { EmptyState } from "src/components/EmptyState/EmptyState";
import { ImportSummary } from "src/screens/ImportScreen/ImportSummary";
import type { ImportStep } from "src/screens/ImportScreen/useImport";

export function ImportStepContent({ step }: { step: ImportStep }): ReactElement {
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
