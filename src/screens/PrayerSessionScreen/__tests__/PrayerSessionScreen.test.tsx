import { screen } from "@testing-library/react-native";

import { DAY_MS, MINUTE_MS } from "contracts/timeZones";
import { APP_SWITCHER, DOORPOST, LAUNCHER } from "dev/fakes/fakeAppLifecycle";
import {
  advanceTimeBy,
  openSampleApp,
  performAction,
  press,
  renderApp,
  typeText,
} from "test/support/app/renderApp";
import { buildGuardedApp } from "test/support/builders/rows";
import { pressAndroidBack, switchToApp } from "test/support/steps/phoneSteps";
import { FIRST_STEP, SECOND_STEP, SESSION, startSession } from "test/support/steps/prayerSteps";

const getTimer = () => screen.getByRole("timer");

const readLogs = (phone) => phone.readStoredRows("prayerLogs");
const failLogWrites = (phone) => {
  phone.storage.shouldFailWrite = (key) => key.includes("prayerLogs");
};

describe("Home's quick start", () => {
  it("returns to the rotating focus on the next day", async () => {
    const phone = await renderApp();
    await press("Kind of prayer: Focus");
    await press("Intercession", "radio");

    await performAction(() => phone.clock.skipTime(DAY_MS));

    expect(screen.getByRole("button", { name: "Kind of prayer: Thanksgiving" })).toBeOnTheScreen();
  });

  it("starts the session of the chosen focus and length", async () => {
    await startSession();

    expect(screen.getByRole("heading", { name: "Thanksgiving · 2 min" })).toBeOnTheScreen();
  });
});

describe("a step", () => {
  it("shows its Scripture in the user's translation", async () => {
    await startSession({ settings: { translation: "KJV" } });

    expect(screen.getByText(FIRST_STEP.scripture.text.KJV)).toBeOnTheScreen();
  });

  it("is followed by the next when its seconds have elapsed", async () => {
    await startSession();

    await advanceTimeBy(FIRST_STEP.seconds * 1000);

    expect(screen.getByText(SECOND_STEP.text)).toBeOnTheScreen();
  });

  it("plays a haptic when it starts", async () => {
    const phone = await startSession();
    const playTap = jest.spyOn(phone.haptics, "playTap");

    await advanceTimeBy(FIRST_STEP.seconds * 1000);

    expect(playTap).toHaveBeenCalledTimes(1);
  });
});

describe("the timer", () => {
  it("stops while paused and continues from the same second", async () => {
    await startSession();
    await advanceTimeBy(5000);

    await press("Pause");
    await advanceTimeBy(MINUTE_MS);
    await press("Resume");
    await advanceTimeBy(1000);

    expect(getTimer()).toHaveTextContent("0:14");
  });

  it("is paused after the app was in the background", async () => {
    const phone = await startSession();
    await advanceTimeBy(5000);

    await switchToApp(phone, LAUNCHER);
    await advanceTimeBy(10 * MINUTE_MS);
    await switchToApp(phone, DOORPOST);

    expect(getTimer()).toHaveTextContent("0:15");
    expect(screen.getByRole("button", { name: "Resume" })).toBeOnTheScreen();
  });

  it("resumes automatically after the app was only inactive", async () => {
    const phone = await startSession();

    await switchToApp(phone, APP_SWITCHER);
    await advanceTimeBy(10_000);
    await switchToApp(phone, DOORPOST);
    await advanceTimeBy(1000);

    expect(getTimer()).toHaveTextContent("0:19");
  });

  it("does not run under the Gate", async () => {
    const phone = await startSession({ guardedApps: [buildGuardedApp()] });

    await openSampleApp(phone);
    await advanceTimeBy(10_000);
    await press("Put phone down");
    await switchToApp(phone, DOORPOST);

    expect(getTimer()).toHaveTextContent("0:20");
  });

  it("ignores a change of the clock", async () => {
    const phone = await startSession();

    await performAction(() => phone.clock.skipTime(DAY_MS));

    expect(getTimer()).toHaveTextContent("0:20");
  });

  it.each(["Pause", "End"])("keeps the screen awake until %s", async (buttonName) => {
    const phone = await startSession();
    expect(phone.keepAwake.isActive()).toBe(true);

    await press(buttonName);

    expect(phone.keepAwake.isActive()).toBe(false);
  });
});

describe("the log", () => {
  it("records a finished session without a note", async () => {
    const startedAt = Date.now();
    const phone = await startSession();

    await advanceTimeBy(2 * MINUTE_MS);
    await press("Not now");

    expect(await readLogs(phone)).toMatchObject([
      { sessionId: SESSION.id, focus: "thanks", startedAt, completedSeconds: 120, finished: true },
    ]);
  });

  it("excludes skipped seconds", async () => {
    const phone = await startSession();
    await advanceTimeBy(5000);

    await press("Skip step");
    await advanceTimeBy(100_000);

    expect(await readLogs(phone)).toMatchObject([{ completedSeconds: 105, finished: true }]);
  });

  it.each([
    ["End", () => press("End")],
    ["Android's Back", pressAndroidBack],
  ])("is unfinished after %s", async (_name, endSession) => {
    const phone = await startSession();
    await advanceTimeBy(7000);

    await endSession(phone);

    expect(await readLogs(phone)).toMatchObject([{ completedSeconds: 7, finished: false }]);
    expect(screen.getByText("Add a prayer note?")).toBeOnTheScreen();
  });

  it("is stored at each step, so that a crash keeps the earlier steps", async () => {
    const phone = await startSession();

    await advanceTimeBy(FIRST_STEP.seconds * 1000);
    await advanceTimeBy(0);

    expect(await readLogs(phone)).toMatchObject([{ completedSeconds: 20, finished: false }]);
  });

  it("is stored on entering the background, where the process may be killed", async () => {
    const phone = await startSession();
    await advanceTimeBy(9000);

    await switchToApp(phone, LAUNCHER);

    expect(await readLogs(phone)).toMatchObject([{ completedSeconds: 9, finished: false }]);
  });

  it("can be saved again after a failed write", async () => {
    const phone = await startSession();
    failLogWrites(phone);
    await advanceTimeBy(2 * MINUTE_MS);
    await advanceTimeBy(0);

    phone.storage.shouldFailWrite = () => false;
    await press("Try again");

    expect(await readLogs(phone)).toMatchObject([{ completedSeconds: 120, finished: true }]);
  });

  it("is not linked from the note if it could not be saved", async () => {
    const phone = await startSession();
    failLogWrites(phone);
    await press("End");

    await press("Continue without saving");
    await press("Add a note");
    await typeText("Entry", "Still grateful.");
    await press("Save");

    expect(await phone.readStoredRows("journalEntries")).toMatchObject([{ linkedLogId: null }]);
  });
});

describe("the prayer note", () => {
  async function finishSessionWithNote() {
    const phone = await startSession();
    await advanceTimeBy(2 * MINUTE_MS);
    await press("Add a note");
    await typeText("Entry", "Thankful for the light.");
    await press("Save");
    return phone;
  }

  it("links to the log", async () => {
    const phone = await finishSessionWithNote();

    const [log] = await readLogs(phone);
    expect(await phone.readStoredRows("journalEntries")).toMatchObject([
      { kind: "prayer_note", linkedLogId: log.id },
    ]);
  });

  it("appears with the log under the Timeline's current month", async () => {
    await finishSessionWithNote();

    await press("Journal");
    await press("Timeline", "tab");

    expect(screen.getByRole("heading", { name: /January/ })).toBeOnTheScreen();
    expect(screen.getByText(/^Prayed 2 min.* · Thanksgiving$/)).toBeOnTheScreen();
    expect(screen.getByText("Thankful for the light.")).toBeOnTheScreen();
  });
});
