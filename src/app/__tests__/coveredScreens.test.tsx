import { screen } from "@testing-library/react-native";

import { createSyncDocument, SYNC_DOCUMENT } from "src/redux/sync/syncDocument";
import {
  launchApp,
  openSampleApp,
  performAction,
  press,
  renderApp,
  restartApp,
} from "test/support/app/renderApp";
import { buildGuardedApp } from "test/support/builders/rows";
import { createSignedInPhone, EMAIL, openLatestLink } from "test/support/steps/accountSteps";

const querySheet = () => screen.queryByRole("heading", { name: "Kind of prayer" });

async function renderGateAboveSheet() {
  const phone = await renderApp({ guardedApps: [buildGuardedApp()] });
  await press(/^Kind of prayer/);
  await openSampleApp(phone);
  return phone;
}

describe("a sheet below the Gate", () => {
  it("stays open when Back dismisses the Gate", async () => {
    const phone = await renderGateAboveSheet();

    await performAction(() => phone.appLifecycle.pressBack());

    expect(querySheet()).toBeOnTheScreen();
  });

  it("does not cover the prayer session that the Gate starts", async () => {
    await renderGateAboveSheet();

    await press("Pray for 2 minutes instead");

    expect(querySheet()).toBeNull();
  });
});

it("gives Back to the Gate although a screen mounted below it later", async () => {
  const phone = await createSignedInPhone({ guardedApps: [buildGuardedApp()] });
  await phone.database.documents.write(SYNC_DOCUMENT, createSyncDocument("previous-uid"));
  await launchApp(phone);
  await openSampleApp(phone);
  await restartApp(phone);

  await performAction(() => phone.appLifecycle.pressBack());

  expect(await phone.readStoredRows("gateEvents")).toMatchObject([{ outcome: "dismissed" }]);
});

it("leaves Back to the navigator while another screen covers the app list", async () => {
  const phone = await renderApp({ guardedApps: [buildGuardedApp()] });
  await press("1 app guarded");
  await press("Choose apps");
  await phone.auth.sendEmailLink(EMAIL);
  await openLatestLink(phone);

  let isConsumed;
  await performAction(() => (isConsumed = phone.appLifecycle.pressBack()));

  expect(isConsumed).toBe(false);
});
