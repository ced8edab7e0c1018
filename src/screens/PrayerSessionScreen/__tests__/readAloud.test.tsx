import { screen } from "@testing-library/react-native";
import { LAUNCHER } from "dev/fakes/fakeAppLifecycle";
import { advanceTimeBy, press } from "test/support/app/renderApp";
import { switchToApp } from "test/support/steps/phoneSteps";
import { FIRST_STEP, SECOND_STEP, startSession } from "test/support/steps/prayerSteps";

const getSpokenText = (phone) => phone.speech.state.get().spokenText;

describe("read aloud", () => {
  const READ_ALOUD = { settings: { isReadAloudEnabled: true } };

  it("is off by default", async () => {
    const phone = await startSession();

    expect(getSpokenText(phone)).toBeNull();
  });

  it("reads the step and its Scripture once it is turned on", async () => {
    const phone = await startSession();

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
    ["in the background", (phone) => switchToApp(phone, LAUNCHER)],
  ])("stops %s", async (_name, interruptSession) => {
    const phone = await startSession(READ_ALOUD);

    await interruptSession(phone);

    expect(getSpokenText(phone)).toBeNull();
  });

  it("reports a speech engine failure", async () => {
    const phone = await startSession();
    jest.spyOn(phone.speech, "speak").mockRejectedValue(new Error("No speech engine"));

    await press("Read aloud", "switch");

    expect(screen.getByRole("alert")).toHaveTextContent(/couldn’t read aloud/);
  });
});
