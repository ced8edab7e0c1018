import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { JOURNAL_KINDS } from "contracts/rows";
import { DateTimeRow } from "src/components/DateTimeRow/DateTimeRow";
import { ListSection } from "src/components/ListSection/ListSection";
import { OptionButton } from "src/components/OptionButton/OptionButton";
import { Screen } from "src/components/Screen/Screen";
import { ScreenHeader } from "src/components/ScreenHeader/ScreenHeader";
import { hasChanges, type JournalDraft } from "src/domain/journal/journalDrafts";
import { JOURNAL_KIND_LABELS } from "src/domain/journal/journalTexts";
import { DeleteEntryButton } from "src/screens/JournalEditorScreen/DeleteEntryButton";
import { EditorFooter } from "src/screens/JournalEditorScreen/EditorFooter";
import { EditorNotices } from "src/screens/JournalEditorScreen/EditorNotices";
import { EntryTextFields } from "src/screens/JournalEditorScreen/EntryTextFields";
import { KeepDraftGuard } from "src/screens/JournalEditorScreen/KeepDraftGuard";
import { LinkedThoughtRow } from "src/screens/JournalEditorScreen/LinkedThoughtRow";
import { useJournalEditor } from "src/screens/JournalEditorScreen/useJournalEditor";

const KIND_OPTIONS = JOURNAL_KINDS.map((kind) => ({
  value: kind,
  label: JOURNAL_KIND_LABELS[kind],
}));

export function JournalEditor({ initialDraft }: { initialDraft: JournalDraft }): ReactElement {
  const navigation = useNavigation();
  const editor = useJournalEditor(initialDraft);
  const { draft, errors, changeValues } = editor;

  const actions = (
    <>
      <OptionButton
        label="Kind of entry"
        options={KIND_OPTIONS}
        value={draft.values.kind}
        onChange={(kind) => changeValues({ kind })}
      />
      {editor.entry && <DeleteEntryButton deleteEntry={editor.deleteEntry} />}
    </>
  );

  return (
    <Screen
      bottomEdge="plain"
      header={<ScreenHeader onBack={() => navigation.goBack()} actions={actions} />}
      footer={<EditorFooter editor={editor} />}
    >
      <EditorNotices editor={editor} />
      {draft.values.kind === "answered_prayer" && (
        <ListSection>
          <DateTimeRow
            mode="date"
            label="Prayed since"
            value={draft.values.prayedSince}
            onChange={(prayedSince) => changeValues({ prayedSince })}
          />
          <DateTimeRow
            mode="date"
            label="Answered on"
            value={draft.values.answeredOn}
            error={errors.answeredOn}
            onChange={(answeredOn) => changeValues({ answeredOn })}
          />
        </ListSection>
      )}
      {draft.linkedThoughtId !== null && <LinkedThoughtRow thoughtId={draft.linkedThoughtId} />}
      <EntryTextFields editor={editor} />
      {hasChanges(draft) && !editor.isClosed && (
        <KeepDraftGuard onKeep={editor.keepDraft} onDiscard={editor.discardDraft} />
      )}
    </Screen>
  );
}
