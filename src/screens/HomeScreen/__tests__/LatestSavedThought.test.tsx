import { screen } from "@testing-library/react-native";

import { press } from "test/support/app/renderApp";
import { buildSavedThought } from "test/support/builders/rows";
import { buildThought } from "test/support/builders/thoughts";
import { getFeedList, renderAppWithThoughts } from "test/support/steps/feedSteps";

it("shows the most recently saved thought", async () => {
  const savedThoughts = [
    buildSavedThought({ title: "Later", savedAt: 2 }),
    buildSavedThought({ title: "Earlier", savedAt: 1 }),
  ];

  await renderAppWithThoughts([], { savedThoughts });

  expect(screen.getByText("Later")).toBeVisible();
  expect(screen.queryByText("Earlier")).toBeNull();
});

it("fetches by id a thought that was saved on another device", async () => {
  const thought = buildThought();

  const { phone } = await renderAppWithThoughts([thought], {
    savedThoughts: [buildSavedThought({ id: thought.id })],
  });

  expect(await phone.database.thoughtCache.readAll()).toContainEqual(thought);
});

it("opens the feed while nothing is saved", async () => {
  await renderAppWithThoughts([]);

  await press(/Open the feed/);

  expect(getFeedList()).toBeVisible();
});
