import { screen } from "@testing-library/react-native";

import { APP_SWITCHER, DOORPOST, LAUNCHER } from "dev/fakes/fakeAppLifecycle";
import { advanceTimeBy, launchApp, press, renderApp, typeText } from "test/support/app/renderApp";
import { buildJournalEntry } from "test/support/builders/rows";
import { createTestPhone } from "test/support/phone/testPhone";
import {
  backgroundAndResumeApp,
  isTextStored,
  storeJournalLock,
  switchToApp,
} from "test/support/steps/phoneSteps";

const ENTRY_TEXT = "Only for God to read.";

async function createLockedPhone() {
  const phone = await createTestPhone({
    journalEntries: [buildJournalEntry({ body: ENTRY_TEXT })],
  });
  await storeJournalLock(phone);
  return phone;
}

async function openJournal(phone) {
  await launchApp(phone);
  await press("Journal");
  return phone;
}

const queryEntry = () => screen.queryByText(ENTRY_TEXT);
const getLockSwitch = () => screen.getByRole("switch", { name: "Journal lock" });

describe("the locked journal", () => {
  it("opens after the owner authenticates", async () => {
    await openJournal(await createLockedPhone());

    expect(queryEntry()).toBeOnTheScreen();
  });

  it("renders no text after a failed authentication", async () => {
    const phone = await createLockedPhone();
    phone.systemUi.showPrompt.mockResolvedValue(false);

    await openJournal(phone);

    expect(screen.queryByText(ENTRY_TEXT, { includeHiddenElements: true })).toBeNull();
  });

  it("locks again when the app enters the background", async () => {
    const phone = await openJournal(await createLockedPhone());

    await backgroundAndResumeApp(phone);

    expect(queryEntry()).toBeNull();
  });

  it("renders no text while the app is inactive", async () => {
    const phone = await openJournal(await createLockedPhone());

    await switchToApp(phone, APP_SWITCHER);

    expect(queryEntry()).toBeNull();
  });

  it("is hidden in the app switcher", async () => {
    const phone = await openJournal(await createLockedPhone());

    await switchToApp(phone, APP_SWITCHER);

    expect(phone.ownerPrivacy.state.get().isHiddenInAppSwitcher).toBe(true);
  });

  it("keeps the text being typed across a lock", async () => {
    const phone = await openJournal(await createLockedPhone());
    await press("New entry");
    await typeText("Entry", "Half a thought");
    await backgroundAndResumeApp(phone);

    await press("Unlock");

    expect(screen.getByLabelText("Entry")).toHaveDisplayValue("Half a thought");
  });

  it("closes a locked editor on Back", async () => {
    const phone = await openJournal(await createLockedPhone());
    await press("New entry");
    await typeText("Entry", "Half a thought");
    await backgroundAndResumeApp(phone);

    await press("Back");

    expect(screen.queryByLabelText("Entry", { includeHiddenElements: true })).toBeNull();
  });

  it("stores the text of a locked editor as a draft on Back", async () => {
    const phone = await openJournal(await createLockedPhone());
    await press("New entry");
    await typeText("Entry", "Half a thought");
    await backgroundAndResumeApp(phone);

    await press("Back");

    expect(isTextStored(phone, "Half a thought")).toBe(true);
  });

  it("stays locked if the stored setting is corrupt", async () => {
    const phone = await createLockedPhone();
    phone.storage.values.set("doorpost:document:journalLock", "{");
    phone.systemUi.showPrompt.mockResolvedValue(false);

    await openJournal(phone);

    expect(queryEntry()).toBeNull();
  });

  it("opens on a phone whose passcode was removed", async () => {
    const phone = await createLockedPhone();
    phone.ownerPrivacy.state.set({ hasPasscode: false });

    await openJournal(phone);

    expect(queryEntry()).toBeOnTheScreen();
  });
});

describe("an authentication that succeeds in the background", () => {
  async function authenticateAndReturnAfter(durationMs) {
    const phone = await createLockedPhone();
    phone.systemUi.showPrompt.mockImplementation(async () => {
      phone.appLifecycle.showApp(LAUNCHER);
      return true;
    });
    await openJournal(phone);
    await advanceTimeBy(durationMs);
    await switchToApp(phone, DOORPOST);
  }

  it("unlocks if the app returns at once, as after Android's passcode screen", async () => {
    await authenticateAndReturnAfter(500);

    expect(queryEntry()).toBeOnTheScreen();
  });

  it("does not unlock a later visit", async () => {
    await authenticateAndReturnAfter(60_000);

    expect(queryEntry()).toBeNull();
  });
});

describe("the setting", () => {
  it("turns on after the owner authenticates", async () => {
    await renderApp();
    await press("Settings");

    await press("Journal lock", "switch");

    expect(getLockSwitch()).toBeChecked();
  });

  it("cannot be turned on without a passcode", async () => {
    const phone = await renderApp();
    phone.ownerPrivacy.state.set({ hasPasscode: false });
    await press("Settings");

    await press("Journal lock", "switch");

    expect(screen.getByRole("alert")).toHaveTextContent(/Set a passcode/);
    expect(getLockSwitch()).not.toBeChecked();
  });

  it("cannot be turned off without authentication", async () => {
    const phone = await createLockedPhone();
    phone.systemUi.showPrompt.mockResolvedValue(false);
    await launchApp(phone);
    await press("Settings");

    await press("Journal lock", "switch");

    expect(getLockSwitch()).toBeChecked();
  });
});
