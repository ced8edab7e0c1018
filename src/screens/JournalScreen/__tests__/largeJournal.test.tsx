import { screen } from "@testing-library/react-native";

import { DAY_MS } from "contracts/timeZones";
import { advanceTimeBy, press, typeText } from "test/support/app/renderApp";
import { buildJournalEntry } from "test/support/builders/rows";
import { renderJournal, waitForAutosave } from "test/support/steps/journalSteps";
import * as journalSearch from "src/domain/journal/journalSearch";

const ENTRY_COUNT = 5000;
const MAX_MOUNTED_ROW_COUNT = 30;

function renderLargeJournal() {
  const journalEntries = Array.from({ length: ENTRY_COUNT }, (_, index) =>
    buildJournalEntry({
      id: `entry-${index}`,
      body: `Entry number ${index}.`,
      createdAt: Date.now() - index * 0.73 * DAY_MS,
    }),
  );
  return renderJournal({ journalEntries });
}

afterEach(() => jest.restoreAllMocks());

it.each(["Entries", "Timeline"])("mounts a bounded number of rows in %s", async (segment) => {
  await renderLargeJournal();

  await press(segment, "tab");

  expect(screen.getAllByText(/^Entry number/).length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

it("writes only the saved entry and its draft", async () => {
  const phone = await renderLargeJournal();
  await press(/Entry number 1\./);
  phone.storage.writtenEntries.length = 0;

  await typeText("Entry", "Edited");
  await press("Save");

  expect(phone.storage.writtenEntries.map(([key]) => key)).toEqual([
    "doorpost:document:journalDraft:entry-1",
    "doorpost:row:journalEntries:entry-1",
  ]);
});

it("finds the oldest entry", async () => {
  await renderLargeJournal();

  await press("Search");
  await typeText("Search your journal", "number 4999");
  await advanceTimeBy(100);

  expect(screen.getByText("Entry number 4999.")).toBeOnTheScreen();
});

it("renders no journal row for a keystroke in the editor", async () => {
  await renderLargeJournal();
  await press("New entry");
  await typeText("Entry", "A");
  await waitForAutosave();
  // Every row calls getEntryExcerpt when it renders.
  const getEntryExcerpt = jest.spyOn(journalSearch, "getEntryExcerpt");

  await typeText("Entry", "A word");
  expect(getEntryExcerpt).not.toHaveBeenCalled();

  await waitForAutosave();
  expect(getEntryExcerpt.mock.calls).toEqual([["A word"]]);
});
