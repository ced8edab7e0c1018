import { launchBrowser, openSimulator } from "test/e2e/support/browser";

const TEST_TIMEOUT_MS = 240_000;

/** Registers the hooks of one test file, and returns a function that opens a simulated phone. */
export function setUpBrowser() {
  let browser;
  jest.setTimeout(TEST_TIMEOUT_MS);

  beforeAll(async () => {
    browser = await launchBrowser();
  });
  afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
  afterAll(() => browser.close());

  return (options?: Parameters<typeof openSimulator>[1]) => openSimulator(browser, options);
}
