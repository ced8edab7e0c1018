import { screen } from "@testing-library/react-native";

import { findVerse } from "src/domain/verses";
import { performAction, press, renderApp, restartApp } from "test/support/app/renderApp";
import { renderPremiumApp } from "test/support/steps/premiumSteps";

async function openSettings(options?) {
  const phone = await renderApp(options);
  await press("Settings");
  return phone;
}

it("shows the address of a signed-in user", async () => {
  const phone = await openSettings();

  await performAction(() => phone.auth.signIn({ provider: "google", idToken: "me@example.com" }));

  expect(screen.getByRole("button", { name: "Account, me@example.com" })).toBeOnTheScreen();
});

it("shows an anonymous user as signed out", async () => {
  const phone = await openSettings();

  await performAction(() => phone.auth.signInAnonymously());

  expect(screen.getByRole("button", { name: "Account, Signed out" })).toBeOnTheScreen();
});

it("shows a subscriber that premium is active", async () => {
  await renderPremiumApp();

  await press("Settings");

  expect(screen.getByRole("button", { name: "Premium, Active" })).toBeOnTheScreen();
});

it.each(["WEB", "KJV"])("shows Psalm 23:1 in the %s", async (translation) => {
  await openSettings();

  await press(/^Bible translation/);

  expect(screen.getByText(findVerse("Psalm.23.1", translation).text)).toBeOnTheScreen();
});

it("keeps the translation after a restart", async () => {
  const phone = await openSettings();
  await press(/^Bible translation/);

  await press(/King James Version/, "radio");
  await restartApp(phone);

  expect(screen.getByText(/· KJV$/)).toBeOnTheScreen();
});

it("reports a translation that could not be saved", async () => {
  const phone = await openSettings();
  await press(/^Bible translation/);
  phone.storage.shouldFailWrite = () => true;

  await press(/King James Version/, "radio");

  expect(screen.getByRole("alert")).toHaveTextContent(/couldn’t be saved/);
  expect(screen.getByRole("radio", { name: /World English Bible/ })).toBeChecked();
});

it("applies the stored theme to native views at launch", async () => {
  const phone = await openSettings();
  await press("Theme, System");
  await press("Dark", "radio");
  const setTheme = jest.spyOn(phone.appearance, "setTheme");

  await restartApp(phone);

  expect(setTheme).toHaveBeenLastCalledWith("dark");
});

it.each([
  ["Privacy policy", /not end to end/],
  ["Terms of use", /renews automatically/],
])("opens %s from About", async (title, expectedText) => {
  await openSettings();
  await press("About Doorpost");

  await press(title);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
