import { screen } from "@testing-library/react-native";

import { launchApp, press, typeText } from "test/support/app/renderApp";
import { buildJournalEntry, buildPrayerLog } from "test/support/builders/rows";
import { createTestPhone } from "test/support/phone/testPhone";
import { openJournalTab, renderJournal } from "test/support/steps/journalSteps";

function getTexts(pattern: RegExp) {
  return screen.queryAllByText(pattern).map(({ props }) => props.children);
}

function buildEntryOn(date: string, overrides = {}) {
  const createdAt = Date.parse(`${date}T15:00:00Z`);
  return buildJournalEntry({ body: `Written ${date}`, createdAt, ...overrides });
}

async function searchJournal(query: string) {
  await press("Search");
  await typeText("Search your journal", query);
}

describe("Entries", () => {
  it("lists the newest entry first", async () => {
    await renderJournal({
      journalEntries: [buildEntryOn("2026-03-01"), buildEntryOn("2027-01-02")],
    });

    expect(getTexts(/^Written/)).toEqual(["Written 2027-01-02", "Written 2026-03-01"]);
  });

  it("lists a conflict copy after its original", async () => {
    const copy = buildEntryOn("2027-01-02", { body: "Written elsewhere" });
    const original = buildEntryOn("2027-01-02");

    await renderJournal({ journalEntries: [{ ...copy, conflictOfId: original.id }, original] });

    expect(getTexts(/^Written/)).toEqual(["Written 2027-01-02", "Written elsewhere"]);
  });

  it("filters by kind", async () => {
    await renderJournal({
      journalEntries: [
        buildEntryOn("2027-01-01"),
        buildEntryOn("2027-01-02", { kind: "prayer_note" }),
      ],
    });

    await press("Prayer notes", "radio");

    expect(getTexts(/^Written/)).toEqual(["Written 2027-01-02"]);
  });

  it("searches without regard to case and accents", async () => {
    await renderJournal({
      journalEntries: [
        buildEntryOn("2027-01-01", { title: "At the Café" }),
        buildEntryOn("2027-01-02"),
      ],
    });

    await searchJournal("CAFE");

    expect(getTexts(/^Written/)).toEqual(["Written 2027-01-01"]);
  });

  it("shows an empty state if no entry matches", async () => {
    await renderJournal({ journalEntries: [buildJournalEntry()] });

    await searchJournal("absent");

    expect(screen.getByText("No entries match")).toBeOnTheScreen();
  });
});

describe("loading", () => {
  async function renderWithFailingRead(failingKey: string) {
    const phone = await createTestPhone({ journalEntries: [buildEntryOn("2027-01-02")] });
    phone.storage.shouldFailRead = (key) => key.includes(failingKey);
    await launchApp(phone);
    await openJournalTab();
    return phone;
  }

  it("shows a journal that is still loading as loading", async () => {
    const phone = await createTestPhone();
    phone.storage.getAllKeys = () => new Promise(() => undefined);
    await launchApp(phone);

    await openJournalTab();

    expect(screen.getByText("Opening your journal…")).toBeOnTheScreen();
  });

  it("shows a failed load as an error", async () => {
    await renderWithFailingRead("journalEntries");

    expect(screen.getByText("Your journal didn’t open")).toBeOnTheScreen();
  });

  it("loads the entries after Try again", async () => {
    const phone = await renderWithFailingRead("journalEntries");
    phone.storage.shouldFailRead = () => false;

    await press("Try again");

    expect(screen.getByText("Written 2027-01-02")).toBeOnTheScreen();
  });
});

describe("Timeline", () => {
  async function renderTimeline(options) {
    await renderJournal(options);
    await press("Timeline", "tab");
  }

  async function jumpTo2020() {
    const dates = ["2027-01-02", "2023-05-01", "2020-11-03", "2020-02-01"];
    await renderTimeline({ journalEntries: dates.map((date) => buildEntryOn(date)) });
    await press(/^Jump to a year/);
    await press("2020", "radio");
  }

  it("lists entries and prayer logs under their months", async () => {
    await renderTimeline({
      journalEntries: [buildEntryOn("2027-01-02"), buildEntryOn("2026-12-31")],
      prayerLogs: [buildPrayerLog()],
    });

    expect(getTexts(/^(January$|December|Written|Prayed)/)).toEqual([
      "January",
      "Prayed 2 min · Thanksgiving",
      "Written 2027-01-02",
      "December 2026",
      "Written 2026-12-31",
    ]);
  });

  it("starts at the newest month of the chosen year", async () => {
    await jumpTo2020();

    expect(getTexts(/^Written/)).toEqual(["Written 2020-11-03", "Written 2020-02-01"]);
  });

  it("jumps from the selected year to the next newer year", async () => {
    await jumpTo2020();

    await press("Go to 2023");

    expect(getTexts(/^Written/)[0]).toBe("Written 2023-05-01");
  });
});
