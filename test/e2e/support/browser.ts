import { execFileSync } from "node:child_process";

import { type Browser, type BrowserContextOptions, chromium } from "playwright-core";

import { APP_URL } from "test/e2e/support/devServer";

/** The first page load waits for Metro to build the bundle. */
const NAVIGATION_TIMEOUT_MS = 180_000;
const ACTION_TIMEOUT_MS = 20_000;

export function launchBrowser() {
  return chromium.launch({
    executablePath:
      process.env.CHROMIUM_PATH ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim(),
  });
}

interface SimulatorOptions extends BrowserContextOptions {
  queryString?: string;
}

/** Opens the dev entry point on an erased phone, in a browser context of its own. */
export async function openSimulator(
  browser: Browser,
  { queryString = "", ...contextOptions }: SimulatorOptions = {},
) {
  const context = await browser.newContext({
    viewport: { width: 900, height: 900 },
    timezoneId: "America/New_York",
    ...contextOptions,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  const page = await context.newPage();
  await page.goto(APP_URL + queryString);
  const phone = page.getByTestId("phone");
  const panel = page.getByTestId("panel");

  return {
    page,
    phone,
    panel,
    /** Taps a control on the phone's screen. A string must match the whole accessible name. */
    tap: (name: string | RegExp, role: Parameters<typeof phone.getByRole>[0] = "button") =>
      phone.getByRole(role, { name, exact: true }).click(),
    tapInPanel: (name: string | RegExp, role: "button" | "switch" = "button") =>
      panel.getByRole(role, { name, exact: true }).click(),
    /** Waits for `text` on the phone's screen; resolves with false after the action timeout. */
    showsText: (text: string | RegExp) =>
      phone
        .getByText(text)
        .filter({ visible: true })
        .first()
        .waitFor()
        .then(
          () => true,
          () => false,
        ),
  };
}

export type Simulator = Awaited<ReturnType<typeof openSimulator>>;
