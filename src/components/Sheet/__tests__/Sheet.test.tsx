import { screen } from "@testing-library/react-native";

import { press, renderApp } from "test/support/app/renderApp";

beforeEach(async () => {
  await renderApp();
  await press(/^Kind of prayer/);
});

it("hides the screen below an open sheet from screen readers", () => {
  expect(screen.queryByRole("button", { name: "Share" })).toBeNull();
});

it("exposes the screen again after the sheet closes", async () => {
  await press("Focus", "radio");

  expect(screen.getByRole("button", { name: "Share" })).toBeOnTheScreen();
});
