import { useState } from "react";

import type { ExportContent } from "src/domain/dataExport/exportFormat";
import { describeImportProblem } from "src/domain/dataExport/importTexts";
import { useAppDispatch } from "src/hooks/store";
import { type AsyncAction, useAsyncAction } from "src/hooks/useAsyncAction";
import { unlockJournal } from "src/redux/journalLock/journalLockThunks";
import {
  importData,
  type ImportPreview,
  pickExport,
  previewImport,
} from "src/redux/localData/importData";

export type ImportStep =
  | { name: "start" | "upToDate" | "finished" }
  | { name: "rejected"; message: string }
  | { name: "preview"; content: ExportContent; preview: ImportPreview };

export interface ImportFlow {
  step: ImportStep;
  chooseFile: AsyncAction<[]>;
  confirmImport: AsyncAction<[content: ExportContent]>;
}

export function useImport(): ImportFlow {
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<ImportStep>({ name: "start" });

  const chooseFile = useAsyncAction(async () => {
    const parsedExport = (await dispatch(unlockJournal())) ? await dispatch(pickExport()) : null;
    if (parsedExport?.isValid) {
      const { content } = parsedExport;
      const preview = await dispatch(previewImport(content));
      const hasAdditions = preview.additions.length + preview.draftCount + preview.settingCount > 0;
      setStep(hasAdditions ? { name: "preview", content, preview } : { name: "upToDate" });
    } else if (parsedExport) {
      setStep({ name: "rejected", message: describeImportProblem(parsedExport.problem) });
    }
  });

  const confirmImport = useAsyncAction(async (content: ExportContent) => {
    // The preview outlives the unlock if the app enters the background.
    if (await dispatch(unlockJournal())) {
      await dispatch(importData(content));
      setStep({ name: "finished" });
    }
  });

  return { step, chooseFile, confirmImport };
}
