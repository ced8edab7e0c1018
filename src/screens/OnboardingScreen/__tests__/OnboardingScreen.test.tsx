import { screen } from "@testing-library/react-native";

import { press, renderApp, restartApp } from "test/support/app/renderApp";
import { pressAndroidBack } from "test/support/steps/phoneSteps";

const renderOnboarding = (platform = "ios") =>
  renderApp({ platform, permissions: "undetermined", settings: { hasCompletedOnboarding: false } });
const queryHeading = (name) => screen.queryByRole("heading", { name });

it("explains a permission before it is requested", async () => {
  const phone = await renderOnboarding();

  await press("Continue");

  expect(screen.getByText(/Screen Time access lets Doorpost/)).toBeOnTheScreen();
  expect(phone.systemUi.showPrompt).not.toHaveBeenCalled();
});

it("requests the overlay after usage access on Android", async () => {
  await renderOnboarding("android");
  await press("Continue");

  await press("Allow usage access");

  expect(screen.getByRole("button", { name: "Allow display over apps" })).toBeOnTheScreen();
});

it("opens Apps to Guard once the permission is granted", async () => {
  await renderOnboarding();
  await press("Continue");
  await press("Allow Screen Time");
  await press("Continue");

  await press("Allow notifications");

  expect(queryHeading("Apps to guard")).toBeOnTheScreen();
});

it("opens Home when both permissions are skipped", async () => {
  await renderOnboarding();
  await press("Continue");
  await press("Not now");

  await press("Not now");

  expect(queryHeading("Good afternoon")).toBeOnTheScreen();
});

it("returns to the previous page on Android's Back", async () => {
  const phone = await renderOnboarding("android");
  await press("Continue");

  await pressAndroidBack(phone);

  expect(screen.getByLabelText("Page 1 of 3")).toBeOnTheScreen();
});

it("does not appear again after a restart", async () => {
  const phone = await renderOnboarding();
  await press("Skip");

  await restartApp(phone);

  expect(queryHeading("Good afternoon")).toBeOnTheScreen();
});
