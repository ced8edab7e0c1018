import {
  openAccount,
  openEmailLink,
  requestEmailLink,
  signIn,
} from "test/e2e/support/accountSteps";
import { setUpBrowser } from "test/e2e/support/setUpBrowser";
import { createUniqueEmail } from "test/support/builders/createUniqueEmail";

const openPhone = setUpBrowser();

async function openHome() {
  const simulator = await openPhone();
  await simulator.tap("Skip");
  return simulator;
}

it("stays signed in after a restart", async () => {
  const simulator = await openHome();
  const email = createUniqueEmail();
  await signIn(simulator, email);

  await simulator.page.reload();
  await openAccount(simulator);

  expect(await simulator.showsText("You’re signed in")).toBe(true);
});

it("signs in with a link that another phone requested", async () => {
  const email = createUniqueEmail();
  const firstPhone = await openHome();
  await openAccount(firstPhone);
  await requestEmailLink(firstPhone, email);
  const secondPhone = await openHome();

  await openEmailLink(secondPhone, email);
  await secondPhone.phone.getByLabel("Email address").fill(email);
  await secondPhone.tap("Sign in");

  expect(await secondPhone.showsText("You’re signed in")).toBe(true);
});

it("signs in with Apple and deletes the account", async () => {
  const simulator = await openHome();
  await simulator.phone.getByRole("tab", { name: "Home" }).waitFor();
  await Promise.all([simulator.page.waitForEvent("load"), simulator.tapInPanel("iOS")]);
  await openAccount(simulator);
  await simulator.tap("Continue with Apple");
  await simulator.tap("Use test login");

  await simulator.tap("Delete account");
  await simulator.tap("Delete my account");
  await simulator.tap("Delete account, keep data");
  await simulator.tap("Use test login");

  expect(await simulator.showsText(/Your account has been deleted/)).toBe(true);
});

it("asks about this phone’s data after a sign-in to a different account", async () => {
  const simulator = await openHome();
  await signIn(simulator, createUniqueEmail());
  await openAccount(simulator);
  await simulator.tap("Sign out");
  await simulator.tap("Yes, sign out");

  await simulator.tap("Continue with Google");
  await simulator.tap("Use test login");

  expect(await simulator.showsText("This phone’s data is from another account")).toBe(true);
});

it("signs another phone out of a deleted account", async () => {
  const email = createUniqueEmail();
  const firstPhone = await openHome();
  const secondPhone = await openHome();
  await signIn(secondPhone, email);
  await signIn(firstPhone, email);
  await openAccount(firstPhone);
  await firstPhone.tap("Delete account");
  await firstPhone.tap("Delete my account");
  await firstPhone.tap("Delete account, erase data");
  await firstPhone.phone.getByText(/this phone’s data erased/).waitFor();

  await secondPhone.tapInPanel("Airplane mode", "switch");
  await secondPhone.tapInPanel("Airplane mode", "switch");

  expect(await secondPhone.showsText(/Your account has been deleted/)).toBe(true);
});
