import { DOORPOST, LAUNCHER } from "dev/fakes/fakeAppLifecycle";
import { createHeadlessPhone } from "test/support/phone/headlessPhone";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("starts no timer while Doorpost is in the foreground", () => {
  createHeadlessPhone({});

  expect(jest.getTimerCount()).toBe(0);
});

it("stops its timer when Doorpost returns to the foreground", () => {
  const { appLifecycle } = createHeadlessPhone({});
  appLifecycle.showApp(LAUNCHER);

  appLifecycle.showApp(DOORPOST);

  expect(jest.getTimerCount()).toBe(0);
});
