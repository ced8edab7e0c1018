import { guardApps } from "test/e2e/support/gateSteps";
import { setUpBrowser } from "test/e2e/support/setUpBrowser";

const openPhone = setUpBrowser();

async function openGate() {
  const simulator = await openPhone();
  await guardApps(simulator);
  await simulator.showsText("1 app");
  await simulator.tapInPanel("Instagram");
  return simulator;
}

const readStats = ({ phone }) =>
  phone.getByRole("button", { name: /Weekly review/ }).getAttribute("aria-label");

it("shows today's verse and stats of 0 on a fresh install without permissions", async () => {
  const simulator = await openPhone();

  await simulator.tap("Skip");

  expect(await simulator.showsText(/\d+:\d+.* · WEB/)).toBe(true);
  expect(await readStats(simulator)).toContain("Gates today: 0, Continued: 0, Put down: 0");
});

it("disables Continue during the wait", async () => {
  const { phone } = await openGate();

  expect(await phone.getByRole("button", { name: /Continue to app in/ }).isDisabled()).toBe(true);
});

it("opens the app after the wait", async () => {
  const simulator = await openGate();

  await simulator.tap("Continue to app");

  expect(await simulator.showsText("Instagram is open")).toBe(true);
});

it("counts a Continue across a reload", async () => {
  const simulator = await openGate();
  await simulator.tap("Continue to app");
  await simulator.phone.getByText("Instagram is open").waitFor();

  await simulator.page.reload();

  await simulator.phone.getByLabel(/Continued: 1/).waitFor();
  expect(await readStats(simulator)).toContain("Gates today: 1");
});

it("shows no gate after 2 minutes of a 10-minute window, and shows it after 11", async () => {
  const simulator = await openGate();
  await simulator.tap("Continue to app");
  await simulator.tap("Go to the launcher");

  await simulator.tapInPanel("+2 min");
  await simulator.tapInPanel("Instagram");
  expect(await simulator.showsText("Instagram is open")).toBe(true);

  await simulator.tap("Go to the launcher");
  await simulator.tapInPanel("+11 min");
  await simulator.tapInPanel("Instagram");
  expect(await simulator.showsText("Before you open Instagram")).toBe(true);
});

it("keeps the app blocked and counts it after Put phone down", async () => {
  const simulator = await openGate();

  await simulator.tap("Put phone down");
  await simulator.tapInPanel("Doorpost");
  await simulator.phone.getByLabel(/Put down: 1/).waitFor();
  await simulator.tapInPanel("Instagram");

  expect(await simulator.showsText("Before you open Instagram")).toBe(true);
});

it("navigates from the iOS shield through the Gate to the closing screen", async () => {
  const simulator = await openPhone();
  await simulator.tapInPanel("iOS");
  await simulator.tapInPanel("Screen Time", "switch");
  await simulator.tap("Skip");
  await simulator.tap("Choose apps");
  await simulator.tap("Instagram", "switch");
  await simulator.tap("Done");
  await simulator.tap("Save");
  await simulator.showsText("1 app");

  await simulator.tapInPanel("Instagram");
  await simulator.tap("Pause and continue");
  await simulator.tap("Continue to app");

  expect(await simulator.showsText("Open for 10 minutes")).toBe(true);
});

it("shows the app that the panel opens in a phone-sized window", async () => {
  const simulator = await openPhone({ viewport: { width: 390, height: 760 } });
  await simulator.page.getByRole("button", { name: "Open simulator panel" }).click();

  await simulator.tapInPanel("Instagram");

  expect(await simulator.panel.count()).toBe(0);
  expect(await simulator.showsText("Instagram is open")).toBe(true);
});
