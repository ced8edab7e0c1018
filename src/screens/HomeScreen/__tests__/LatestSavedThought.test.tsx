import { screen } from "@testing-library/react-native";

import { buildSavedThought, buildThought } from "test/builders";
import { press } from "test/renderApp";
import { getFeedList, renderAppWithThoughts } from "test/thoughtLibrary";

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
