import { screen } from "@testing-library/react-native";

import { launchApp, press, restartApp } from "test/support/app/renderApp";
import { createTestPhone } from "test/support/phone/testPhone";

async function renderWithSettingsText(text) {
  const phone = await createTestPhone();
  phone.storage.values.set("doorpost:document:settings", text);
  await launchApp(phone);
  return phone;
}

const renderWithInvalidTheme = () =>
  renderWithSettingsText(
    JSON.stringify({ hasCompletedOnboarding: true, translation: "KJV", theme: "sepia" }),
  );

it("keeps the valid settings beside an invalid one", async () => {
  await renderWithInvalidTheme();

  expect(screen.getByText(/ · KJV$/)).toBeOnTheScreen();
});

it("keeps the valid settings after the next write", async () => {
  const phone = await renderWithInvalidTheme();
  await press("OK");

  await restartApp(phone);

  expect(screen.getByText(/ · KJV$/)).toBeOnTheScreen();
});

it("does not repeat onboarding if the settings are not JSON", async () => {
  await renderWithSettingsText("{");

  expect(screen.getByRole("heading", { name: "Good afternoon" })).toBeOnTheScreen();
});
