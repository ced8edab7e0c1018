import { signIn } from "test/e2e/support/accountSteps";
import { setUpBrowser } from "test/e2e/support/setUpBrowser";
import { waitForCallable } from "test/e2e/support/waitForCallable";
import { createUniqueEmail } from "test/support/builders/createUniqueEmail";

const openPhone = setUpBrowser();

async function openOnboardedPhone() {
  const simulator = await openPhone();
  await simulator.tap("Skip");
  return simulator;
}

async function openSignedInPhone() {
  const simulator = await openOnboardedPhone();
  await signIn(simulator, createUniqueEmail());
  return simulator;
}

/** Buys from the first locked thought of the Feed, and returns its title. */
async function buyFromLockedThought({ phone, tap }) {
  await tap("Feed", "tab");
  await tap("Stories", "radio");
  const card = phone.getByRole("button", { name: /, locked$/ }).first();
  const label = await card.getAttribute("aria-label");
  await card.click();
  await tap(/^Subscribe for/);
  await tap("Buy");
  return label.slice(0, label.lastIndexOf(", Story"));
}

describe.each([
  ["signed out", openOnboardedPhone],
  ["signed in", openSignedInPhone],
])("a free user who is %s", (_state, openFreePhone) => {
  it("reads a locked thought after a purchase", async () => {
    const simulator = await openFreePhone();

    const title = await buyFromLockedThought(simulator);

    expect(await simulator.phone.frameLocator("iframe").locator("h1").textContent()).toBe(title);
  });

  it("enables a thought reminder after a purchase", async () => {
    const simulator = await openFreePhone();
    const { page, phone, tap } = simulator;
    await buyFromLockedThought(simulator);
    await phone.frameLocator("iframe").locator("h1").waitFor();

    await tap("Back");
    await tap("Settings", "tab");
    await tap(/^Reminders/);
    await tap("Add a reminder");
    await tap("Thought", "tab");
    const registration = waitForCallable(page, "registerInstallation");
    await tap("Save");
    await tap("Allow");
    expect((await registration).ok()).toBe(true);
    expect(await phone.getByRole("switch", { name: /^Thought reminder/ }).isChecked()).toBe(true);
  });
});

it("keeps premium for 3 days after an unconfirmed renewal, across a restart", async () => {
  const { page, showsText, tap, tapInPanel } = await openOnboardedPhone();
  const verification = waitForCallable(page, "verifyPurchase");
  await tapInPanel("Renewal due");
  await verification;
  await tapInPanel("Store unreachable", "switch");
  await tapInPanel("+1 day");
  await tapInPanel("+1 day");

  await page.reload();
  await tap("Settings", "tab");
  await tap(/^Premium/);
  expect(await showsText("Premium stays on until")).toBe(true);

  await tapInPanel("+1 day");
  expect(await showsText("Your renewal isn’t confirmed")).toBe(true);
});
