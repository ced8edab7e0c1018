import { screen } from "@testing-library/react-native";

import { launchApp, openSampleApp, press } from "test/support/app/renderApp";
import { buildGuardedApp } from "test/support/builders/rows";
import { createTestPhone } from "test/support/phone/testPhone";

async function renderFailingScreen() {
  jest.spyOn(console, "error").mockImplementation();
  const guardedApps = [{ ...buildGuardedApp({ label: "News" }), label: "" }, buildGuardedApp()];
  const phone = await createTestPhone({ guardedApps });
  phone.components.AppTokenLabel = () => {
    throw new Error("Injected render failure");
  };
  await launchApp(phone);
  await press("2 apps guarded");
  return phone;
}

it("recovers from a screen that throws", async () => {
  await renderFailingScreen();

  await press("Try again");

  expect(screen.getByRole("heading", { name: "Good afternoon" })).toBeOnTheScreen();
});

it("still shows the Gate after a screen has thrown", async () => {
  const phone = await renderFailingScreen();

  await openSampleApp(phone);

  expect(screen.getByRole("button", { name: "Put phone down" })).toBeOnTheScreen();
});
