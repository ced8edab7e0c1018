import { startApp } from "src/app/startApp";
import { firstFrameRendered } from "src/redux/launch/launchSlice";
import type { TestPhone } from "test/support/phone/testPhone";

/** Runs `action` and settles the promises that it starts. */
export async function runAndSettle(action: () => unknown) {
  await action();
  await jest.advanceTimersByTimeAsync(0);
}

/** Starts the app without a React tree, and the work that follows the first frame. */
export async function launchHeadlessApp(phone: TestPhone) {
  const runtime = startApp(phone);
  await jest.advanceTimersByTimeAsync(0);
  await runAndSettle(() => runtime.store.dispatch(firstFrameRendered()));
  return runtime;
}
