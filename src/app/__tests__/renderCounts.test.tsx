import { screen } from "@testing-library/react-native";

import * as appText from "src/components/AppText/AppText";
import {
  advanceTimeBy,
  openSampleApp,
  press,
  renderApp,
  typeText,
} from "test/support/app/renderApp";
import { buildGuardedApp, buildJournalEntry } from "test/support/builders/rows";
import { buildThoughts } from "test/support/builders/thoughts";
import { getFeedTitles, renderFeed, scrollToFeedEnd } from "test/support/steps/feedSteps";
import { renderJournal } from "test/support/steps/journalSteps";

const MAX_MOUNTED_CARD_COUNT = 30;

// Every visible text is an AppText, so its calls tell which parts of the app rendered.
const appTextSpy = jest.spyOn(appText, "AppText");

async function listRenderedTexts(action: () => Promise<void>) {
  appTextSpy.mockClear();
  await action();
  return appTextSpy.mock.calls.map(([{ children }]) => children);
}

function renderJournalWith(bodies: string[]) {
  return renderJournal({ journalEntries: bodies.map((body) => buildJournalEntry({ body })) });
}

it("renders only the buttons for a tick of the Gate", async () => {
  await openSampleApp(await renderApp({ guardedApps: [buildGuardedApp({ waitSeconds: 5 })] }));

  const texts = await listRenderedTexts(() => advanceTimeBy(1000));

  expect(texts).toEqual(["Pray for 2 minutes instead", "Put phone down", "Continue to app in 4"]);
});

it("renders only the timer for a tick of the prayer player", async () => {
  await renderApp();
  await press("Pray for 2 minutes");

  const texts = await listRenderedTexts(() => advanceTimeBy(1000));

  expect(texts).toEqual([screen.getByRole("timer").props.children]);
});

it("renders only the editor for a keystroke in an entry", async () => {
  await renderJournalWith(["Morning", "Evening"]);
  await press(/Morning/);

  const texts = await listRenderedTexts(() => typeText("Entry", "Mornings"));

  expect(texts).toEqual(["Reflection", "Sunday, January 10, 2027", "Save"]);
});

it("renders only the results for a keystroke in the search field", async () => {
  await renderJournalWith(["Morning", "Evening"]);
  await press("Search");
  await advanceTimeBy(100);

  const texts = await listRenderedTexts(() => typeText("Search your journal", "m"));

  expect(texts).toEqual(["Reflection", "Jan 10, 2027", "Morning"]);
});

it("mounts a bounded number of cards in a long Feed", async () => {
  await renderFeed(buildThoughts(200));

  for (let pageIndex = 0; pageIndex < 10; pageIndex += 1) {
    await scrollToFeedEnd();
  }

  expect(getFeedTitles()).toHaveLength(200);
  expect(screen.getAllByText(/^Thought \d+$/).length).toBeLessThan(MAX_MOUNTED_CARD_COUNT);
});
