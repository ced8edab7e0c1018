import { screen } from "@testing-library/react-native";

import { DOORPOST } from "dev/fakes/fakeAppLifecycle";
import {
  launchApp,
  openSampleApp,
  performAction,
  press,
  renderApp,
  restartApp,
} from "test/support/app/renderApp";
import { buildGuardedApp } from "test/support/builders/rows";
import { createTestPhone } from "test/support/phone/testPhone";

const queryGreeting = () => screen.queryByRole("heading", { name: "Good afternoon" });

async function createPhoneWithCorruptRow() {
  const guardedApps = [buildGuardedApp({ id: "invalid", label: "News" }), buildGuardedApp()];
  const phone = await createTestPhone({ guardedApps });
  phone.storage.values.set("doorpost:row:guardedApps:invalid", "{");
  return phone;
}

describe("a corrupt row", () => {
  it("does not stop the other rows from loading", async () => {
    await launchApp(await createPhoneWithCorruptRow());

    expect(screen.getByRole("button", { name: "1 app guarded" })).toBeOnTheScreen();
  });

  it("is reported on Home", async () => {
    await launchApp(await createPhoneWithCorruptRow());

    expect(screen.getByRole("alert")).toHaveTextContent(/1 saved item couldn’t be read/);
  });

  it("is not reported again once acknowledged", async () => {
    const phone = await createPhoneWithCorruptRow();
    await launchApp(phone);
    await press("OK");

    await restartApp(phone);

    expect(screen.queryByRole("alert")).toBeNull();
  });
});

describe("a read error at launch", () => {
  it("leaves the native shields as they are", async () => {
    const phone = await renderApp({ guardedApps: [buildGuardedApp()] });
    phone.storage.shouldFailRead = (key) => key.includes("guardedApps");

    await restartApp(phone);

    expect(phone.gateGuard.state.get().configuration.apps).toHaveLength(1);
  });

  it("offers a retry that opens Home", async () => {
    const phone = await createTestPhone();
    phone.storage.shouldFailRead = () => true;
    await launchApp(phone);
    phone.storage.shouldFailRead = () => false;

    await press("Try again");

    expect(queryGreeting()).toBeOnTheScreen();
  });
});

it("asks for an update if a newer release stored the data", async () => {
  const phone = await createTestPhone();
  phone.storage.values.set("doorpost:formatVersion", "2");

  await launchApp(phone);

  expect(screen.getByRole("heading", { name: "Update Doorpost to continue" })).toBeOnTheScreen();
});

it("opens Home although the native guard fails", async () => {
  const phone = await createTestPhone();
  jest.spyOn(phone.gateGuard, "getPendingRequest").mockRejectedValue(new Error("Injected"));

  await launchApp(phone);

  expect(queryGreeting()).toBeOnTheScreen();
});

describe("an outcome chosen on the shield while the app is closed", () => {
  async function putDownOnShield() {
    const phone = await renderApp({ platform: "ios", guardedApps: [buildGuardedApp()] });
    screen.unmount();
    await openSampleApp(phone);
    await performAction(() => phone.gateGuard.pressShieldPutDown());
    await performAction(() => phone.appLifecycle.showApp(DOORPOST));
    return phone;
  }

  it("becomes a gate event at the next launch", async () => {
    const phone = await putDownOnShield();

    await launchApp(phone);

    expect(await phone.readStoredRows("gateEvents")).toMatchObject([{ outcome: "put_down" }]);
  });

  it("becomes one event if the import is interrupted before the acknowledgement", async () => {
    const phone = await putDownOnShield();
    jest.spyOn(phone.gateGuard, "acknowledgeEvents").mockRejectedValueOnce(new Error("Injected"));
    await launchApp(phone);

    await restartApp(phone);

    expect(await phone.readStoredRows("gateEvents")).toHaveLength(1);
  });

  it("survives a failed write and is counted on Retry", async () => {
    const phone = await putDownOnShield();
    phone.storage.shouldFailWrite = (key) => key.includes("gateEvents");
    await launchApp(phone);
    phone.storage.shouldFailWrite = () => false;

    await press("Retry");

    expect(screen.getByLabelText(/Put down: 1/)).toBeOnTheScreen();
  });
});
