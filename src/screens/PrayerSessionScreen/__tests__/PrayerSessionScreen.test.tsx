import { screen } from "@testing-library/react-native";

import { DAY_MS, MINUTE_MS } from "contracts/timeZones";
import { APP_SWITCHER, DOORPOST, LAUNCHER } from "dev/fakes/fakeAppLifecycle";
import { getBundledSession } from "src/domain/prayerSessions";
import { buildGuardedApp } from "test/builders";
import { advanceTimeBy, openSampleApp, perform, press, renderApp, typeText } from "test/renderApp";

const SESSION = getBundledSession("thanks", 2);
const [FIRST_STEP, SECOND_STEP] = SESSION.steps;

async function startSession(options?) {
  const phone = await renderApp(options);
  await press(/^Kind of prayer/);
  await press("Thanksgiving", "radio");
  await press("Pray for 2 minutes");
  return phone;
}

const getTimer = () => screen.getByRole("timer");
const getSpokenText = (phone) => phone.speech.state.get().spokenText;
const readLogs = (phone) => phone.readStoredRows("prayerLogs");
const failLogWrites = (phone) => {
  phone.storage.shouldFailWrite = (key) => key.includes("prayerLogs");
};

describe("Home's quick start", () => {
  it("returns to the rotating focus on the next day", async () => {
    const phone = await renderApp();
    await press("Kind of prayer: Focus");
    await press("Intercession", "radio");

    await perform(() => phone.clock.skipTime(DAY_MS));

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

  it("is followed by the next, with a haptic, when its seconds have elapsed", async () => {
    const phone = await startSession();
    const playTap = jest.spyOn(phone.haptics, "playTap");

    await advanceTimeBy(FIRST_STEP.seconds * 1000);

    expect(screen.getByText(SECOND_STEP.text)).toBeOnTheScreen();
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

    await perform(() => phone.appLifecycle.showApp(LAUNCHER));
    await advanceTimeBy(10 * MINUTE_MS);
    await perform(() => phone.appLifecycle.showApp(DOORPOST));

    expect(getTimer()).toHaveTextContent("0:15");
    expect(screen.getByRole("button", { name: "Resume" })).toBeOnTheScreen();
  });

  it("continues by itself after the app was only inactive", async () => {
    const phone = await startSession();

    await perform(() => phone.appLifecycle.showApp(APP_SWITCHER));
    await advanceTimeBy(10_000);
    await perform(() => phone.appLifecycle.showApp(DOORPOST));
    await advanceTimeBy(1000);

    expect(getTimer()).toHaveTextContent("0:19");
  });

  it("does not run under the Gate", async () => {
    const phone = await startSession({ guardedApps: [buildGuardedApp()] });

    await openSampleApp(phone);
    await advanceTimeBy(10_000);
    await press("Put phone down");
    await perform(() => phone.appLifecycle.showApp(DOORPOST));

    expect(getTimer()).toHaveTextContent("0:20");
  });

  it("ignores a change of the clock", async () => {
    const phone = await startSession();

    await perform(() => phone.clock.skipTime(DAY_MS));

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
    ["Android's Back", (phone) => perform(() => phone.appLifecycle.pressBack())],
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

    await perform(() => phone.appLifecycle.showApp(LAUNCHER));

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

  it("appears with the log under the Timeline's current month (acceptance check 7)", async () => {
    await finishSessionWithNote();

    await press("Journal");
    await press("Timeline", "tab");

    expect(screen.getByRole("heading", { name: /January/ })).toBeOnTheScreen();
    expect(screen.getByText(/^Prayed 2 min.* · Thanksgiving$/)).toBeOnTheScreen();
    expect(screen.getByText("Thankful for the light.")).toBeOnTheScreen();
  });
});

describe("read aloud", () => {
  const READ_ALOUD = { settings: { isReadAloudEnabled: true } };

  it("is silent until it is turned on, and then reads the step and its Scripture", async () => {
    const phone = await startSession();
    expect(getSpokenText(phone)).toBeNull();

    await press("Read aloud", "switch");

    expect(getSpokenText(phone)).toBe(`${FIRST_STEP.text}\n${FIRST_STEP.scripture.text.WEB}`);
  });

  it("does not restart on a tick", async () => {
    const phone = await startSession(READ_ALOUD);
    const speak = jest.spyOn(phone.speech, "speak");

    await advanceTimeBy(5000);

    expect(speak).not.toHaveBeenCalled();
  });

  it("stops the skipped step before it reads the next", async () => {
    const phone = await startSession(READ_ALOUD);
    const spokenTexts = [];
    phone.speech.state.subscribe(() => spokenTexts.push(getSpokenText(phone)));

    await press("Skip step");

    expect(spokenTexts).toEqual([null, SECOND_STEP.text]);
  });

  it.each([
    ["on Pause", () => press("Pause")],
    ["on End", () => press("End")],
    ["when it is turned off", () => press("Read aloud", "switch")],
    ["in the background", (phone) => perform(() => phone.appLifecycle.showApp(LAUNCHER))],
  ])("stops %s", async (_name, interruptSession) => {
    const phone = await startSession(READ_ALOUD);

    await interruptSession(phone);

    expect(getSpokenText(phone)).toBeNull();
  });

  it("says so when the speech engine fails", async () => {
    const phone = await startSession();
    jest.spyOn(phone.speech, "speak").mockRejectedValue(new Error("No speech engine"));

    await press("Read aloud", "switch");

    expect(screen.getByRole("alert")).toHaveTextContent(/couldn’t read aloud/);
  });
});
