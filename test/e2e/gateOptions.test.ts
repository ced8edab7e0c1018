import { guardApps } from "test/e2e/support/gateSteps";
import { addRequest } from "test/e2e/support/prayerSteps";
import { setUpBrowser } from "test/e2e/support/setUpBrowser";

/** One gate in three names a request, so this many gates name none with a probability of 1e-7. */
const MAX_GATE_COUNT = 40;

const openPhone = setUpBrowser();

async function openGuardedPhone() {
  const simulator = await openPhone();
  await guardApps(simulator);
  return simulator;
}

async function enableOption(label) {
  const simulator = await openGuardedPhone();
  await simulator.tap("Settings", "tab");
  await simulator.tap("Gate options");
  await simulator.tap(label, "switch");
  await simulator.phone.getByRole("switch", { name: label, checked: true }).waitFor();
  return simulator;
}

it("prays for 2 minutes instead of opening the app", async () => {
  const simulator = await openGuardedPhone();
  await simulator.tapInPanel("Instagram");

  await simulator.tap("Pray for 2 minutes instead");

  expect(await simulator.showsText(/Step 1 of/)).toBe(true);
});

it("starts the first gate of the day with a prayer", async () => {
  const simulator = await enableOption("Prayer first");
  await simulator.tapInPanel("Instagram");

  await simulator.tap("Pray for 2 minutes");

  expect(await simulator.showsText(/Step 1 of/)).toBe(true);
});

it("names a prayer request at the gate", async () => {
  const simulator = await enableOption("Pray for someone");
  const { phone, tap, tapInPanel } = simulator;
  await tap("Back");
  await tap("Prayer", "tab");
  await addRequest(simulator, "My sister");
  await phone.getByRole("button", { name: /^My sister/ }).waitFor();
  const prayer = phone.getByText(/I bring this to you now:\s+My sister/);

  let isRequestShown = false;
  for (let gateCount = 0; gateCount < MAX_GATE_COUNT && !isRequestShown; gateCount += 1) {
    await tapInPanel("Instagram");
    await phone.getByText("Before you open Instagram").waitFor();
    isRequestShown = await prayer.isVisible();
    await tap("Put phone down");
  }

  expect(isRequestShown).toBe(true);
});

it("explains a longer wait after a Continue", async () => {
  const simulator = await enableOption("Increasing wait");
  await simulator.tapInPanel("Instagram");
  await simulator.tap("Continue to app");
  await simulator.showsText("Instagram is open");

  await simulator.tapInPanel("+11 min");

  expect(await simulator.showsText(/once in the past hour/)).toBe(true);
});

it("applies quiet hours that were set from the weekly review to the gate", async () => {
  const simulator = await openGuardedPhone();
  for (let gateCount = 0; gateCount < 3; gateCount += 1) {
    await simulator.tapInPanel("Instagram");
    await simulator.tap("Put phone down");
  }
  await simulator.tapInPanel("Doorpost");
  await simulator.tap(/Weekly review/);
  await simulator.tap("Make these quiet hours");
  await simulator.tap("Save");
  await simulator.showsText("These are quiet hours");

  await simulator.tapInPanel("Instagram");

  expect(await simulator.showsText(/it’s your quiet hours/)).toBe(true);
});
