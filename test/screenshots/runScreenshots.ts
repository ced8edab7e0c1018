import { parseArgs } from "node:util";

import type { Browser } from "playwright-core";

import { launchBrowser, openSimulator } from "test/e2e/support/browser";
import { startDevServer } from "test/e2e/support/devServer";
import { captureScene, OUTPUT_DIRECTORY, VARIANTS } from "test/screenshots/captureScene";
import type { Flow } from "test/screenshots/Scene";
import { accountFlows } from "test/screenshots/scenes/account";
import { feedFlows } from "test/screenshots/scenes/feed";
import { gateFlows } from "test/screenshots/scenes/gate";
import { homeFlows } from "test/screenshots/scenes/home";
import { journalFlows } from "test/screenshots/scenes/journal";
import { onboardingFlows } from "test/screenshots/scenes/onboarding";
import { prayerFlows } from "test/screenshots/scenes/prayer";
import { premiumFlows } from "test/screenshots/scenes/premium";
import { settingsFlows } from "test/screenshots/scenes/settings";
import { runSteps, setTime } from "test/screenshots/steps";

const FLOWS = [
  ...homeFlows,
  ...gateFlows,
  ...feedFlows,
  ...prayerFlows,
  ...journalFlows,
  ...onboardingFlows,
  ...settingsFlows,
  ...premiumFlows,
  ...accountFlows,
];
const CONCURRENT_FLOW_COUNT = 3;
const START_TIME = "09:41";

const { positionals, values: options } = parseArgs({
  allowPositionals: true,
  options: {
    variant: { type: "string", default: "" },
    "pixel-ratio": { type: "string", default: "1" },
  },
});
const scenePattern = new RegExp(positionals.join("|"));
const variants = VARIANTS.filter(({ name }) => new RegExp(options.variant).test(name));

/** Drops the scenes after the last one that matches `scenePattern`. */
function trimFlow(flow: Flow): Flow {
  return flow.slice(0, flow.findLastIndex(([name]) => scenePattern.test(name)) + 1);
}

function reportProblem(message: string) {
  console.error(message);
  process.exitCode = 1;
}

async function captureFlow(browser: Browser, flow: Flow) {
  const simulator = await openSimulator(browser, {
    deviceScaleFactor: Number(options["pixel-ratio"]),
  });
  // tsx wraps each named function in `__name`, also those that Playwright sends to the page.
  const nameShim = "globalThis.__name = (target) => target; undefined";
  await simulator.page.addInitScript(nameShim);
  await simulator.page.evaluate(nameShim);
  await runSteps(simulator, [setTime(START_TIME)]);

  for (const [name, ...steps] of flow) {
    try {
      await runSteps(simulator, steps);
    } catch (error) {
      reportProblem(`${name}: not reached: ${error.message.split("\n", 3).join(" ")}`);
      await simulator.page.screenshot({ path: `${OUTPUT_DIRECTORY}/failed/${name}.png` });
      break;
    }
    if (scenePattern.test(name)) {
      for (const problem of await captureScene(simulator, name, variants)) {
        reportProblem(problem);
      }
    }
  }
  await simulator.page.context().close();
}

async function runScreenshots() {
  const pendingFlows = FLOWS.map((flow) => trimFlow(flow)).filter((flow) => flow.length > 0);
  if (pendingFlows.length === 0 || variants.length === 0) {
    reportProblem(`No screenshot matches scene ${scenePattern} and --variant "${options.variant}"`);
    return;
  }
  const stopDevServer = await startDevServer();
  const browser = await launchBrowser();

  async function capturePendingFlows() {
    while (pendingFlows.length > 0) {
      await captureFlow(browser, pendingFlows.shift());
    }
  }

  try {
    await Promise.all(Array.from({ length: CONCURRENT_FLOW_COUNT }, capturePendingFlows));
    console.log(`Screenshots are in ${OUTPUT_DIRECTORY}`);
  } finally {
    await browser.close();
    await stopDevServer();
  }
}

void runScreenshots();
