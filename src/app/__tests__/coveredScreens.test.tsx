import { screen } from "@testing-library/react-native";

import { createSyncDocument, SYNC_DOCUMENT } from "src/redux/sync/syncDocument";
import { createSignedInPhone, EMAIL, openLatestLink } from "test/accountScenarios";
import { buildGuardedApp } from "test/builders";
import { launchApp, openSampleApp, perform, press, renderApp, restartApp } from "test/renderApp";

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

    await perform(() => phone.appLifecycle.pressBack());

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

  await perform(() => phone.appLifecycle.pressBack());

  expect(await phone.readStoredRows("gateEvents")).toMatchObject([{ outcome: "dismissed" }]);
});

it("leaves Back to the navigator while another screen covers the app list", async () => {
  const phone = await renderApp({ guardedApps: [buildGuardedApp()] });
  await press("1 app guarded");
  await press("Choose apps");
  await phone.auth.sendEmailLink(EMAIL);
  await openLatestLink(phone);

  let isConsumed;
  await perform(() => (isConsumed = phone.appLifecycle.pressBack()));

  expect(isConsumed).toBe(false);
});
