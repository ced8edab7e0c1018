import { openAccount, signIn } from "test/e2e/support/accountSteps";
import type { Simulator } from "test/e2e/support/browser";
import { setUpBrowser } from "test/e2e/support/setUpBrowser";
import { createUniqueEmail } from "test/support/builders/createUniqueEmail";

const openPhone = setUpBrowser();

/** Covers the 10 s debounce on one phone and the 30 s poll on the other. */
const SYNC_TIMEOUT_MS = 60_000;

async function openPhoneWithEntries(bodies: string[]) {
  const simulator = await openPhone();
  await simulator.tap("Skip");
  await simulator.tap("Journal", "tab");
  for (const body of bodies) {
    await simulator.tap("New entry");
    await saveBody(simulator, body);
  }
  return simulator;
}

async function saveBody({ phone, tap }: Simulator, body: string) {
  await phone.getByLabel("Entry", { exact: true }).fill(body);
  await tap("Save");
}

async function signInAndOpenJournal(simulator: Simulator, email: string) {
  await signIn(simulator, email);
  await simulator.tap("Journal", "tab");
}

function locateText({ phone }: Simulator, text: string | RegExp) {
  return phone.getByText(text).filter({ visible: true });
}

function waitForText(simulator: Simulator, text: string) {
  return locateText(simulator, text).first().waitFor({ timeout: SYNC_TIMEOUT_MS });
}

it("shows 3 entries that were written while signed out on a second phone", async () => {
  const email = createUniqueEmail();
  const secondPhone = await openPhoneWithEntries([]);
  await signInAndOpenJournal(secondPhone, email);
  const firstPhone = await openPhoneWithEntries(["Morning 1", "Morning 2", "Morning 3"]);

  await signIn(firstPhone, email);
  await waitForText(secondPhone, "Morning 3");

  expect(await locateText(secondPhone, /^Morning \d$/).count()).toBe(3);
});

it("marks an edit in airplane mode as pending, and syncs it on reconnecting", async () => {
  const simulator = await openPhoneWithEntries(["A quiet morning."]);
  await signInAndOpenJournal(simulator, createUniqueEmail());
  await locateText(simulator, "Waiting to sync").waitFor({ state: "hidden" });

  await simulator.tapInPanel("Airplane mode", "switch");
  await simulator.tap(/A quiet morning/);
  await saveBody(simulator, "A quiet evening.");
  expect(await simulator.showsText("Waiting to sync")).toBe(true);
  await openAccount(simulator);
  expect(await simulator.showsText("1 change")).toBe(true);
  await simulator.tapInPanel("Airplane mode", "switch");

  expect(await simulator.showsText("0 changes")).toBe(true);
});

it("removes a deleted entry from the Journal and the Timeline of a second phone", async () => {
  const email = createUniqueEmail();
  const firstPhone = await openPhoneWithEntries(["A quiet morning."]);
  await signInAndOpenJournal(firstPhone, email);
  const secondPhone = await openPhoneWithEntries([]);
  await signInAndOpenJournal(secondPhone, email);
  await waitForText(secondPhone, "A quiet morning.");

  await firstPhone.tap(/A quiet morning/);
  await firstPhone.tap("Delete entry");
  await firstPhone.tap("Delete");
  await waitForText(secondPhone, "Write your first reflection.");

  await secondPhone.tap("Timeline", "tab");
  expect(await locateText(secondPhone, "A quiet morning.").count()).toBe(0);
});
