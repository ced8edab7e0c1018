import type { Simulator } from "test/e2e/support/browser";
import { setUpBrowser } from "test/e2e/support/setUpBrowser";

const openPhone = setUpBrowser();

async function startEntry(body: string) {
  const simulator = await openPhone();
  await simulator.tap("Skip");
  await simulator.tap("Journal", "tab");
  await simulator.tap("New entry");
  await fillField(simulator, "Entry", body);
  return simulator;
}

function fillField({ phone }: Simulator, label: string, text: string) {
  return phone.getByLabel(label, { exact: true }).fill(text);
}

it("blocks an answered prayer whose answeredOn is before prayedSince", async () => {
  const simulator = await startEntry("The scan came back clear.");
  const { tap, showsText } = simulator;
  await tap(/^Kind of entry/);
  await tap("Answered prayer", "radio");
  await tap(/^Answered on/);
  await fillField(simulator, "Answered on picker", "2020-01-01");

  await tap("Save");

  expect(await showsText("This date can’t be before you began praying.")).toBe(true);
  expect(await showsText("Check the dates above before saving.")).toBe(true);
});

it("removes a deleted entry from the Journal and the Timeline", async () => {
  const { tap, showsText } = await startEntry("A quiet morning.");
  await tap("Save");
  await tap(/A quiet morning/);

  await tap("Delete entry");
  await tap("Delete");

  expect(await showsText("Write your first reflection.")).toBe(true);
  await tap("Timeline", "tab");
  expect(await showsText("Write your first reflection.")).toBe(true);
});

it("offers a draft again after a reload", async () => {
  const { page, phone, tap } = await startEntry("Half a thought");
  // The list below the editor shows the draft once it has been stored.
  await phone.getByText("Draft", { exact: true }).waitFor({ state: "attached" });

  await page.reload();
  await tap("Journal", "tab");
  await tap("Draft, Half a thought");

  expect(await phone.getByLabel("Entry", { exact: true }).inputValue()).toBe("Half a thought");
});

it("jumps to a year in ten years of entries", async () => {
  const { page, phone, tap, tapInPanel } = await openPhone();
  const year = new Date().getFullYear() - 7;
  await tap("Skip");
  await Promise.all([
    page.waitForEvent("load", { timeout: 120_000 }),
    tapInPanel("Load ten years"),
  ]);
  await tap("Journal", "tab");
  await tap("Timeline", "tab");

  await tap(/^Jump to a year/);
  await tap(String(year), "radio");

  const heading = await phone.getByRole("heading", { name: `December ${year}` }).boundingBox();
  const yearButton = await phone.getByRole("button", { name: /^Jump to a year/ }).boundingBox();
  expect(Math.abs(heading.y - yearButton.y)).toBeLessThan(2 * yearButton.height);
});

it("locks the journal after the app was left", async () => {
  const simulator = await openPhone();
  await simulator.tap("Skip");
  await simulator.tap("Settings", "tab");
  await simulator.tap("Journal lock", "switch");
  await simulator.tap("Recognize me");
  await simulator.tapInPanel("Launcher");
  await simulator.tapInPanel("Doorpost");

  await simulator.tap("Journal", "tab");
  await simulator.tap("Cancel");

  expect(await simulator.showsText("Your journal and prayer list are locked.")).toBe(true);
});
