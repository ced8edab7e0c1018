import { getInstant } from "contracts/timeZones";
import type { Simulator } from "test/e2e/support/browser";
import type { Step } from "test/screenshots/Scene";

const SIMULATED_DATE = "2027-01-08";
const TIME_ZONE = "America/New_York";

export const LONG_TEXT =
  "For everyone at the Wednesday evening study who is waiting on news about work, health or home";

export async function runSteps(simulator: Simulator, steps: Step[]) {
  for (const step of steps) {
    await (typeof step === "function" ? step(simulator) : simulator.tap(step));
  }
}

export function combineSteps(...steps: Step[]): Step {
  return (simulator) => runSteps(simulator, steps);
}

export function tapRole(role: Parameters<Simulator["tap"]>[1], name: string | RegExp): Step {
  return ({ tap }) => tap(name, role);
}

export function tapTab(name: string): Step {
  return tapRole("tab", name);
}

export function tapInPanel(name: string): Step {
  return (simulator) => simulator.tapInPanel(name);
}

export function toggleInPanel(name: string): Step {
  return (simulator) => simulator.tapInPanel(name, "switch");
}

export function fillField(label: string, text: string): Step {
  return ({ phone }) => phone.getByLabel(label, { exact: true }).fill(text);
}

/** Opens the DateTimeRow named `label` and enters `value` in its picker. */
export function pickDateTime(label: string, value: string): Step {
  return combineSteps(new RegExp(`^${label}`), fillField(`${label} picker`, value));
}

export function waitForText(text: string | RegExp): Step {
  return ({ phone }) => phone.getByText(text).filter({ visible: true }).first().waitFor();
}

export function scrollToText(text: string | RegExp): Step {
  return ({ phone }) =>
    phone
      .getByText(text)
      .filter({ visible: true })
      .last()
      .evaluate((element) => element.scrollIntoView({ block: "center" }));
}

/** Taps a panel button that reloads the page. */
export function restartWith(name: string): Step {
  return async (simulator) => {
    await Promise.all([simulator.page.waitForEvent("load"), simulator.tapInPanel(name)]);
    await simulator.phone.getByRole("heading").first().waitFor();
  };
}

export const restartApp = restartWith("Restart Doorpost");

/** Ends on Home, on Android, with every permission granted. */
export const loadSampleData = combineSteps(
  toggleInPanel("Usage access"),
  toggleInPanel("Display over other apps"),
  toggleInPanel("Notifications"),
  restartWith("Load a few weeks"),
);

/** `localTime` is HH:mm. */
export function setTime(localTime: string, date = SIMULATED_DATE): Step {
  return ({ page }) =>
    page.evaluate(
      (instant) => globalThis.phone.clock.state.set({ offsetMs: instant - Date.now() }),
      getInstant(date, localTime, TIME_ZONE),
    );
}

/** Replaces a method of one of the phone's services until the next restart. */
export function breakService(service: string, method: string, failure: "reject" | "hang"): Step {
  return ({ page }) =>
    page.evaluate(
      (target) => {
        globalThis.phone[target.service][target.method] = () =>
          target.failure === "reject"
            ? Promise.reject(new Error(`Simulated failure of ${target.method}`))
            : new Promise(() => undefined);
      },
      { service, method, failure },
    );
}

export const breakWrites = breakService("storage", "multiSet", "reject");

/** From the next restart on, a read of a storage key that matches `keyPattern` fails. */
export function breakReads(keyPattern: RegExp, failure: "reject" | "hang"): Step {
  return ({ page }) =>
    page.addInitScript(
      (target) => {
        const readValue = IDBObjectStore.prototype.get;
        IDBObjectStore.prototype.get = function (key) {
          if (!new RegExp(target.keyPattern).test(String(key))) {
            return readValue.call(this, key);
          }
          if (target.failure === "reject") {
            throw new Error(`Simulated failure to read ${key}`);
          }
          return new EventTarget();
        };
      },
      { keyPattern: keyPattern.source, failure },
    );
}

/** Applies to the backend's callable `name` for the rest of the flow. */
export function breakCallable(name: string, failure: "reject" | "hang"): Step {
  return ({ page }) =>
    page.route(`**/${name}`, (route) => (failure === "reject" ? route.abort() : undefined));
}
