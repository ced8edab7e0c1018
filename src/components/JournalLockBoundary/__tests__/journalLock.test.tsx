import { screen } from "@testing-library/react-native";

import { APP_SWITCHER, DOORPOST, LAUNCHER } from "dev/fakes/fakeAppLifecycle";
import { JOURNAL_LOCK_DOCUMENT } from "src/redux/journalLock/journalLockThunks";
import { buildJournalEntry } from "test/builders";
import { launchApp, perform, press, renderApp, typeText } from "test/renderApp";
import { createTestPhone } from "test/testPhone";

const ENTRY_TEXT = "Only for God to read.";

async function createLockedPhone() {
  const phone = await createTestPhone({
    journalEntries: [buildJournalEntry({ body: ENTRY_TEXT })],
  });
  await phone.database.documents.write(JOURNAL_LOCK_DOCUMENT, { isEnabled: true });
  return phone;
}

async function openJournal(phone) {
  await launchApp(phone);
  await press("Journal");
  return phone;
}

async function leaveAndReturn(phone) {
  await perform(() => phone.appLifecycle.showApp(LAUNCHER));
  await perform(() => phone.appLifecycle.showApp(DOORPOST));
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

    await leaveAndReturn(phone);

    expect(queryEntry()).toBeNull();
  });

  it("is covered in the app switcher", async () => {
    const phone = await openJournal(await createLockedPhone());

    await perform(() => phone.appLifecycle.showApp(APP_SWITCHER));

    expect(queryEntry()).toBeNull();
    expect(phone.ownerPrivacy.state.get().isHiddenInAppSwitcher).toBe(true);
  });

  it("keeps the text being typed across a lock", async () => {
    const phone = await openJournal(await createLockedPhone());
    await press("New entry");
    await typeText("Entry", "Half a thought");
    await leaveAndReturn(phone);

    await press("Unlock");

    expect(screen.getByLabelText("Entry")).toHaveDisplayValue("Half a thought");
  });

  it("leaves a locked editor on Back and keeps its text as a draft", async () => {
    const phone = await openJournal(await createLockedPhone());
    await press("New entry");
    await typeText("Entry", "Half a thought");
    await leaveAndReturn(phone);

    await press("Back");

    expect(screen.queryByLabelText("Entry", { includeHiddenElements: true })).toBeNull();
    expect([...phone.storage.values.values()].join(",")).toContain("Half a thought");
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
