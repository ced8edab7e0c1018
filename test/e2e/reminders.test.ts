import { setUpBrowser } from "test/e2e/support/setUpBrowser";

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

it("registers a subscriber's thought reminder and opens a pushed thought", async () => {
  const { page, showsText, tap, tapInPanel } = await openNewReminder("Thought");
  await tapInPanel("Active");
  const registration = page.waitForResponse(
    (response) =>
      response.url().endsWith("/registerInstallation") && response.request().method() === "POST",
  );
  await tap("Save");
  await tap("Allow");
  const response = await registration;

  await tapInPanel("Emit a thought push and tap it");

  expect(response.status()).toBe(200);
  expect(await showsText("Journal about this")).toBe(true);
});
