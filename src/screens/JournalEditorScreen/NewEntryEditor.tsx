import { type ReactElement, useState } from "react";

import { createNewEntryDraft, type JournalPrefill } from "src/domain/journal/journalDrafts";
import { useServices } from "src/hooks/useServices";
import { JournalEditor } from "src/screens/JournalEditorScreen/JournalEditor";

interface Props {
  prefill: JournalPrefill;
  answeredRequestId?: string;
}

export function NewEntryEditor({ prefill, answeredRequestId }: Props): ReactElement {
  const { clock, identifiers } = useServices();
  const [initialDraft] = useState(() => {
    const source = { ...prefill, id: identifiers.createUuid(), createdAt: clock.now() };
    const draft = createNewEntryDraft(source, clock.getTimeZone());
    return { ...draft, answeredRequestId: answeredRequestId ?? null };
  });
  return <JournalEditor initialDraft={initialDraft} />;
}
