import { screen } from "@testing-library/react-native";

import { press, restartApp } from "test/support/app/renderApp";
import { buildSavedThought, buildSavedVerse } from "test/support/builders/rows";
import { buildThought } from "test/support/builders/thoughts";
import { openFeed, openSaved, renderFeed } from "test/support/steps/feedSteps";

const THOUGHT = buildThought();
const buildSavedRow = (overrides) =>
  buildSavedThought({ id: THOUGHT.id, title: THOUGHT.title, ...overrides });
const getBookmarkLabels = () =>
  screen.getAllByRole("button", { name: /^Unsave/ }).map(({ props }) => props.accessibilityLabel);

it("shows how to save while nothing is saved", async () => {
  await renderFeed([THOUGHT]);

  await openSaved();

  expect(screen.getByText("Tap the bookmark on any thought.")).toBeVisible();
});

it("lists a thought that was saved in the feed", async () => {
  await renderFeed([THOUGHT]);

  await press("Save Morning");
  await openSaved();

  expect(screen.getByText(THOUGHT.body)).toBeVisible();
});

it("removes a thought on Unsave", async () => {
  await renderFeed([THOUGHT], { savedThoughts: [buildSavedRow()] });
  await openSaved();

  await press("Unsave Morning");

  expect(screen.queryByText(THOUGHT.body)).toBeNull();
});

it("reports a failed save", async () => {
  const { phone } = await renderFeed([THOUGHT]);
  phone.storage.shouldFailWrite = () => true;

  await press("Save Morning");

  expect(screen.getByRole("alert")).toHaveTextContent("That couldn’t be saved.");
});

it("orders thoughts and verses by savedAt, latest first", async () => {
  await renderFeed([THOUGHT], {
    savedThoughts: [buildSavedRow({ savedAt: 1 })],
    savedVerses: [buildSavedVerse({ savedAt: 2 })],
  });

  await openSaved();

  expect(getBookmarkLabels()).toEqual(["Unsave Psalm 90:2", "Unsave Morning"]);
});

it("filters by verses", async () => {
  await renderFeed([THOUGHT], {
    savedThoughts: [buildSavedRow()],
    savedVerses: [buildSavedVerse()],
  });
  await openSaved();

  await press("Verses", "radio");

  expect(getBookmarkLabels()).toEqual(["Unsave Psalm 90:2"]);
});

it("keeps the title of a withdrawn thought", async () => {
  await renderFeed([], { savedThoughts: [buildSavedRow()] });

  await openSaved();

  expect(screen.getByRole("button", { name: /^Morning/ })).toHaveTextContent(
    /No longer in the library/,
  );
});

it("shows a failed load as an error and recovers on Try again", async () => {
  const { phone } = await renderFeed([THOUGHT], { savedThoughts: [buildSavedRow()] });
  phone.storage.shouldFailRead = (key) => key.includes("savedThoughts");
  await restartApp(phone);
  await openFeed();
  await openSaved();

  phone.storage.shouldFailRead = () => false;
  await press("Try again");

  expect(screen.getByText(THOUGHT.body)).toBeVisible();
});
