import { screen, within } from "@testing-library/react-native";
import { ScrollView } from "react-native";

import { BottomFade } from "src/components/Screen/BottomFade";
import { JournalEditor } from "src/screens/JournalEditorScreen/JournalEditor";
import { pickDateTime, press, typeText } from "test/support/app/renderApp";
import { buildJournalEntry } from "test/support/builders/rows";
import { chooseKind, getEditorBody, renderJournal } from "test/support/steps/journalSteps";
import starterThoughts from "src/generated/starterThoughts.json";

async function openNewEntry(body?: string) {
  const phone = await renderJournal();
  await press("New entry");
  if (body !== undefined) {
    await typeText("Entry", body);
  }
  return phone;
}

async function openEntry(overrides = {}) {
  const entry = buildJournalEntry({ body: "First words", ...overrides });
  const phone = await renderJournal({ journalEntries: [entry] });
  await press(/First words/);
  return { phone, entry };
}

async function saveAnsweredPrayer(prayedSince: string, answeredOn: string) {
  const phone = await openNewEntry("The scan came back clear.");
  await chooseKind("Answered prayer");
  await pickDateTime("Prayed since", prayedSince);
  await pickDateTime("Answered on", answeredOn);
  await press("Save");
  return phone;
}

it("dismisses the keyboard on a drag, since it has no Done key in a multiline field", async () => {
  await openNewEntry();

  const scrollView = screen
    .UNSAFE_getAllByType(ScrollView)
    .find((view) => within(view).queryByLabelText("Entry"));

  expect(scrollView.props.keyboardDismissMode).toBe("interactive");
});

it("draws no fade over the last visible line, where the caret is", async () => {
  await openNewEntry();

  expect(screen.UNSAFE_getByType(JournalEditor).findAllByType(BottomFade)).toHaveLength(0);
});

describe("saving", () => {
  it("lists a new entry after Save", async () => {
    await openNewEntry("A quiet morning.");

    await press("Save");

    expect(screen.getByRole("button", { name: /A quiet morning/ })).toBeOnTheScreen();
  });

  it("updates the row of an edited entry", async () => {
    const { phone, entry } = await openEntry();
    await typeText("Title", " Sunday ");
    await typeText("Entry", "Second words");

    await press("Save");

    expect(await phone.readStoredRows("journalEntries")).toMatchObject([
      { id: entry.id, title: "Sunday", body: "Second words", createdAt: entry.createdAt },
    ]);
  });

  it("does not write an unchanged entry", async () => {
    const { phone, entry } = await openEntry({ dirty: false });

    await press("Save");

    expect(await phone.readStoredRows("journalEntries")).toEqual([entry]);
  });

  it("stores the dates of an answered prayer", async () => {
    const phone = await saveAnsweredPrayer("2026-10-12", "2027-01-07");

    expect(await phone.readStoredRows("journalEntries")).toMatchObject([
      { kind: "answered_prayer", prayedSince: "2026-10-12", answeredOn: "2027-01-07" },
    ]);
  });

  it("opens the linked thought", async () => {
    const [thought] = starterThoughts.thoughts;
    await openEntry({ linkedThoughtId: thought.id });

    await press(`${thought.title}, Read it again`);

    expect(screen.getByRole("button", { name: "Journal about this" })).toBeOnTheScreen();
  });
});

describe("validation", () => {
  it("blocks answeredOn before prayedSince with a field error", async () => {
    const phone = await saveAnsweredPrayer("2027-01-05", "2027-01-04");

    expect(screen.getByText("This date can’t be before you began praying.")).toBeOnTheScreen();
    expect(await phone.readStoredRows("journalEntries")).toEqual([]);
  });

  it("blocks answeredOn in the future", async () => {
    const phone = await saveAnsweredPrayer("2027-01-05", "2027-01-11");

    expect(screen.getByText("This date can’t be in the future.")).toBeOnTheScreen();
    expect(await phone.readStoredRows("journalEntries")).toEqual([]);
  });

  it("blocks a body of only whitespace", async () => {
    await openNewEntry(" \n");

    await press("Save");

    expect(screen.getByText("Write a few words before saving.")).toBeOnTheScreen();
  });

  it("counts the remaining characters near the limit", async () => {
    await openNewEntry("a".repeat(9900));

    expect(screen.getByText("100 characters left")).toBeOnTheScreen();
  });

  it("keeps a body over the limit on screen with an error", async () => {
    await openNewEntry("a".repeat(11_500));

    await press("Save");

    expect(getEditorBody()).toHaveLength(11_500);
    expect(screen.getByText(/1,500 characters too long/)).toBeOnTheScreen();
  });
});

describe("deleting", () => {
  it.each(["Entries", "Timeline"])("removes a confirmed entry from %s", async (segment) => {
    await openEntry();

    await press("Delete entry");
    await press("Delete");
    await press(segment, "tab");

    expect(screen.getByText("Write your first reflection.")).toBeOnTheScreen();
    expect(screen.queryByText("First words")).not.toBeOnTheScreen();
  });

  it("keeps the entry after Cancel", async () => {
    const { phone, entry } = await openEntry();

    await press("Delete entry");
    await press("Cancel");

    expect(await phone.readStoredRows("journalEntries")).toEqual([entry]);
  });

  it("reports a failed deletion", async () => {
    const { phone } = await openEntry();
    phone.storage.shouldFailWrite = (key) => key.includes("journalEntries");

    await press("Delete entry");
    await press("Delete");

    expect(screen.getByText(/wasn’t deleted/)).toBeOnTheScreen();
  });
});

describe.each(["journalEntries", "journalDraft"])("when writing %s fails", (failingKey) => {
  async function saveWithFailingWrite() {
    const phone = await openNewEntry("Do not lose this");
    phone.storage.shouldFailWrite = (key) => key.includes(failingKey);
    await press("Save");
    return phone;
  }

  it("keeps the text on screen with an error", async () => {
    await saveWithFailingWrite();

    expect(getEditorBody()).toBe("Do not lose this");
    expect(screen.getByText(/Saving didn’t finish/)).toBeOnTheScreen();
  });

  it("stores one entry after a further edit and Retry", async () => {
    const phone = await saveWithFailingWrite();
    phone.storage.shouldFailWrite = () => false;

    await typeText("Entry", "Do not lose this either");
    await press("Retry");

    expect(await phone.readStoredRows("journalEntries")).toMatchObject([
      { body: "Do not lose this either" },
    ]);
  });
});
