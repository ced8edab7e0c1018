import { addRequest } from "test/e2e/support/prayerSteps";
import { setUpBrowser } from "test/e2e/support/setUpBrowser";

const openPhone = setUpBrowser();

async function openPrayerTab() {
  const simulator = await openPhone();
  await simulator.tap("Skip");
  await simulator.tap("Prayer", "tab");
  return simulator;
}

it("shows a finished session and its note in the Timeline", async () => {
  const { page, phone, showsText, tap } = await openPrayerTab();
  await page.clock.install();
  const currentMonth = new Date().toLocaleString("en-US", {
    month: "long",
    timeZone: "America/New_York",
  });

  await tap("Three Small Gifts, 2 minutes");
  await phone.getByRole("timer").waitFor();
  await page.clock.runFor("02:00");
  await tap("Add a note");
  await phone.getByLabel("Entry", { exact: true }).fill("Thankful for the light.");
  await tap("Save");
  await tap("Journal", "tab");
  await tap("Timeline", "tab");

  expect(await showsText(new RegExp(`^${currentMonth}`))).toBe(true);
  expect(await showsText(/^Prayed 2 min.* · Thanksgiving$/)).toBe(true);
  expect(await showsText("Thankful for the light.")).toBe(true);
});

async function startIntercession(requestName) {
  const simulator = await openPrayerTab();
  await addRequest(simulator, requestName);
  await simulator.phone.getByRole("button", { name: new RegExp(`^${requestName}`) }).waitFor();
  await simulator.tap("Back");
  await simulator.tap("Someone on Your Heart, 2 minutes");
  return simulator;
}

it("names a request in an intercession session", async () => {
  const { showsText, tap } = await startIntercession("My sister");

  await tap("Skip step");

  expect(await showsText("My sister")).toBe(true);
});

it("reads the name of a request aloud", async () => {
  const { panel, tap } = await startIntercession("My sister");

  await tap("Read aloud", "switch");
  await tap("Skip step");

  expect(await panel.getByText(/Who is on your heart/).textContent()).toContain("My sister.");
});

it("moves a request to Answered once its journal entry is saved", async () => {
  const simulator = await openPrayerTab();
  const { phone, showsText, tap } = simulator;
  await addRequest(simulator, "My sister");

  await tap(/^My sister/);
  await tap("Mark answered");
  await phone.getByLabel("Entry", { exact: true }).fill("She is home.");
  await tap("Save");
  await tap("Answered", "tab");

  expect(await showsText("My sister")).toBe(true);
});

it("opens the Paywall from a published premium session", async () => {
  const { showsText, tap } = await openPrayerTab();

  await tap("After Sharp Words, 5 minutes, Premium");

  expect(await showsText("Open the whole library")).toBe(true);
});
