import { setUpBrowser } from "test/e2e/support/setUpBrowser";
import { waitForCallable } from "test/e2e/support/waitForCallable";

const openPhone = setUpBrowser();

async function openNewReminder(typeLabel) {
  const simulator = await openPhone();
  const { phone, tap } = simulator;
  await tap("Skip");
  await phone.getByLabel("Settings", { exact: true }).click();
  await tap(/^Reminders/);
  await tap("Add a reminder");
  await tap(typeLabel, "tab");
  return simulator;
}

it("saves a verse reminder and offers the settings when notifications are denied", async () => {
  const { showsText, tap } = await openNewReminder("Verse");

  await tap("Save");
  await tap("Don’t allow");

  expect(await showsText("Verse · Every day")).toBe(true);
  expect(await showsText("Open settings")).toBe(true);
});

it("opens the prayer list when a prayer reminder starts the app", async () => {
  const { showsText, tap, tapInPanel } = await openNewReminder("Prayer");
  await tap("Save");
  await tap("Allow");

  await tapInPanel("Skip to the next and deliver it");
  await tapInPanel("Tap it from a cold start");

  expect(await showsText("Intercession")).toBe(true);
});

async function addThoughtReminder() {
  const simulator = await openNewReminder("Thought");
  const { page, tap, tapInPanel } = simulator;
  const verification = waitForCallable(page, "verifyPurchase");
  await tapInPanel("Active");
  await verification;
  const registration = waitForCallable(page, "registerInstallation");
  await tap("Save");
  await tap("Allow");
  await registration;
  return simulator;
}

it("opens the thought that the scheduler pushed for a subscriber's reminder", async () => {
  const { panel, phone, tapInPanel } = await addThoughtReminder();

  await tapInPanel("Send the next thought reminder");
  await tapInPanel("Tap the push");

  const title = await phone.frameLocator("iframe").locator("h1").textContent();
  expect(await panel.getByText(/^Pushed:/).textContent()).toContain(title);
});

it("sends no thought after a lapse", async () => {
  const { page, panel, tapInPanel } = await addThoughtReminder();
  await tapInPanel("Send the next thought reminder");
  await panel.getByText(/^Pushed:/).waitFor();
  const verification = waitForCallable(page, "verifyPurchase");
  await tapInPanel("Lapsed");
  await verification;

  await tapInPanel("Send the next thought reminder");

  expect(await panel.getByText(/^Nothing was sent/).textContent()).toContain("needs premium");
});
