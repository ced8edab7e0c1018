import { createEditDraft } from "src/domain/journal/journalDrafts";
import { selectJournalDrafts } from "src/redux/journal/journalDraftsSlice";
import { storeJournalDraft } from "src/redux/journal/journalDraftThunks";
import { clearLocalData } from "src/redux/localData/clearLocalData";
import { exportData } from "src/redux/localData/exportData";
import { importData, pickExport, previewImport } from "src/redux/localData/importData";
import { saveRows } from "src/redux/rows/writeRows";
import { launchStore } from "test/support/app/launchStore";
import { buildJournalEntry } from "test/support/builders/rows";

const ENTRY = buildJournalEntry({ body: "Saved words" });

function buildDraft(body: string) {
  const draft = createEditDraft(ENTRY, "UTC");
  return { ...draft, values: { ...draft.values, body } };
}

const EXPORTED_DRAFT = buildDraft("Unsaved words");

async function exportDraft() {
  const { phone, dispatch, getState } = await launchStore({ journalEntries: [ENTRY] });
  await dispatch(storeJournalDraft(EXPORTED_DRAFT));
  await dispatch(exportData());
  await dispatch(clearLocalData());
  phone.files.pickedBytes = Buffer.from(phone.files.sharedFiles[0].text);
  const { content } = await dispatch(pickExport());
  return { content, dispatch, getDrafts: () => selectJournalDrafts(getState()) };
}

it("restores a draft after export, delete all and import", async () => {
  const { content, dispatch, getDrafts } = await exportDraft();

  await dispatch(importData(content));

  expect(getDrafts()).toEqual([EXPORTED_DRAFT]);
});

it("counts a draft in the preview", async () => {
  const { content, dispatch } = await exportDraft();

  expect(await dispatch(previewImport(content))).toMatchObject({ draftCount: 1 });
});

it("keeps the phone's draft of the same entry", async () => {
  const { content, dispatch, getDrafts } = await exportDraft();
  await dispatch(storeJournalDraft(buildDraft("Newer words")));

  await dispatch(importData(content));

  expect(getDrafts()).toEqual([buildDraft("Newer words")]);
});

it("skips a draft whose entry has been rewritten since", async () => {
  const { content, dispatch, getDrafts } = await exportDraft();
  await dispatch(saveRows("journalEntries", [{ ...ENTRY, body: "Finished words" }]));

  await dispatch(importData(content));

  expect(getDrafts()).toEqual([]);
});
