import { screen } from "@testing-library/react-native";

import { launchApp, openSampleApp, press } from "test/support/app/renderApp";
import { buildGuardedApp } from "test/support/builders/rows";
import { createTestPhone } from "test/support/phone/testPhone";
import { openAccount, requestLink } from "test/support/steps/accountSteps";

it("shows a pending Gate in the new activity, and counts it once", async () => {
  const phone = await createTestPhone({ guardedApps: [buildGuardedApp()] });
  const { recreateActivity } = await launchApp(phone);
  await openSampleApp(phone);

  await recreateActivity();
  await press("Put phone down");

  expect(await phone.readStoredRows("gateEvents")).toMatchObject([{ outcome: "put_down" }]);
});

it("uses the email link that started the new activity", async () => {
  const phone = await createTestPhone();
  const { recreateActivity } = await launchApp(phone);
  await openAccount();
  await requestLink();
  phone.links.getInitialUrl = async () => phone.auth.sentLinks[0].link;

  await recreateActivity();

  expect(screen.getByText("You’re signed in")).toBeOnTheScreen();
});
