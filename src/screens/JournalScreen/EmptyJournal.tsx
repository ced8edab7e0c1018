import type { ReactElement } from "react";

import { EmptyState } from "src/components/EmptyState/EmptyState";
import { useNewEntry } from "src/screens/JournalScreen/useNewEntry";

export function EmptyJournal(): ReactElement {
  const openNewEntry = useNewEntry();
  return (
    <EmptyState
      icon="create"
      title="Write your first reflection."
      message="A sentence is enough. What you write and pray gathers here to look back on."
      action={{ title: "Start writing", onPress: openNewEntry }}
    />
  );
}
