import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useEffect } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { getSampleApp } from "dev/fakes/sampleApps";
import { App } from "src/app/App";
import { startApp } from "src/app/startApp";
import {
  createTestPhone,
  type TestPhone,
  type TestPhoneOptions,
} from "test/support/phone/testPhone";

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

/** Fires the timers of the next `durationMs` and settles the promises that they start. */
export async function advanceTimeBy(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, such as an event from the operating system, and settles its effects. */
export async function performAction(action: () => unknown) {
  await act(async () => void (await action()));
  await advanceTimeBy(0);
}

/** Unmounting it stops the listeners, as the end of the process would. */
function AppProcess({ runtime, activityId }) {
  useEffect(() => runtime.stopListeners, [runtime]);
  return <App key={activityId} runtime={runtime} />;
}

/** Starts the whole app on `phone`: the real navigator, store and database. */
export async function launchApp(phone: TestPhone) {
  const runtime = startApp(phone);
  let activityCount = 0;

  /** Android can replace the React tree while the JavaScript runtime and the store keep running. */
  async function createActivity(renderTree) {
    activityCount += 1;
    renderTree(
      <SafeAreaProvider initialMetrics={METRICS}>
        <AppProcess runtime={runtime} activityId={activityCount} />
      </SafeAreaProvider>,
    );
    await advanceTimeBy(0);
    await advanceTimeBy(0);
  }

  await createActivity(render);
  return { recreateActivity: () => createActivity(screen.rerender) };
}

export async function renderApp(options?: TestPhoneOptions) {
  const phone = await createTestPhone(options);
  await launchApp(phone);
  return phone;
}

/** Terminates the app and starts it again on the same phone. */
export async function restartApp(phone: TestPhone) {
  screen.unmount();
  await launchApp(phone);
}

export async function press(name: string | RegExp, role = "button") {
  await performAction(() => fireEvent.press(screen.getByRole(role, { name })));
}

export async function typeText(label: string | RegExp, text: string) {
  await performAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Sets the value of the DateTimeRow that has `label`. */
export async function pickDateTime(label: string, value: string) {
  await press(new RegExp(`^${label}`));
  const picker = screen.getByLabelText(`${label} picker`);
  await performAction(() => picker.props.onChange({ target: { value } }));
}

export async function openSampleApp(phone: TestPhone, label = "Instagram") {
  await performAction(() => phone.appLifecycle.showApp(getSampleApp(label).platformToken));
}
