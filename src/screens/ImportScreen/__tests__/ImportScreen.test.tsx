import { screen } from "@testing-library/react-native";

import { launchApp, press } from "test/support/app/renderApp";
import { buildExport, encodeJson } from "test/support/builders/exportFiles";
import { buildGuardedApp, buildJournalEntry, buildReminder } from "test/support/builders/rows";
import { createTestPhone } from "test/support/phone/testPhone";
import { backgroundAndResumeApp, storeJournalLock } from "test/support/steps/phoneSteps";

const ENTRIES = [buildJournalEntry({ id: "first" }), buildJournalEntry({ id: "second" })];
const FILE = encodeJson(buildExport({ journalEntries: ENTRIES }));

async function chooseFileOnPhone(phone, bytes) {
  await launchApp(phone);
  phone.files.pickedBytes = bytes;
  await press("Settings");
  await press(/^Your data/);
  await press(/^Import/);
  await press("Choose a file");
  return phone;
}

async function chooseFile(bytes, options?) {
  return chooseFileOnPhone(await createTestPhone(options), bytes);
}

it("adds nothing if the journal has locked since the preview", async () => {
  const phone = await createTestPhone();
  await storeJournalLock(phone);
  await chooseFileOnPhone(phone, FILE);
  await backgroundAndResumeApp(phone);
  phone.systemUi.showPrompt.mockResolvedValue(false);

  await press("Add to this phone");

  expect(await phone.readStoredRows("journalEntries")).toEqual([]);
});

it("shows what it will add before it writes", async () => {
  const phone = await chooseFile(FILE);

  expect(screen.getByText("Journal entries")).toBeOnTheScreen();
  expect(screen.getByText("2")).toBeOnTheScreen();
  expect(await phone.readStoredRows("journalEntries")).toEqual([]);
});

it("announces the entries that it will copy or restore", async () => {
  await chooseFile(FILE, {
    journalEntries: [
      { ...ENTRIES[0], body: "Rewritten" },
      { ...ENTRIES[1], deleted: true },
    ],
  });

  expect(screen.getByText(/1 entry reads differently/)).toBeOnTheScreen();
  expect(screen.getByText(/1 item that you deleted will come back/)).toBeOnTheScreen();
});

it("explains that another phone's apps are not guarded", async () => {
  const guardedApps = [buildGuardedApp({ installationId: "other-phone" })];

  await chooseFile(encodeJson(buildExport({ guardedApps })));

  expect(screen.getByText(/aren’t guarded here/)).toBeOnTheScreen();
});

it("schedules an imported reminder", async () => {
  const phone = await chooseFile(encodeJson(buildExport({ reminders: [buildReminder()] })));

  await press("Add to this phone");

  expect(phone.reminderScheduler.state.get().pending).not.toEqual([]);
});

it("reports a file without new rows", async () => {
  await chooseFile(FILE, { journalEntries: ENTRIES });

  expect(screen.getByText("Nothing to add")).toBeOnTheScreen();
});

it("stays on the first step when the picker is cancelled", async () => {
  await chooseFile(null);

  expect(screen.getByRole("button", { name: "Choose a file" })).toBeEnabled();
});

it.each([
  [/incomplete or damaged/, FILE.subarray(0, -10)],
  [/isn’t a Doorpost export/, encodeJson([])],
  [/newer version/, encodeJson(buildExport({}, { version: 2 }))],
  [
    /tables.reminders.0.time/,
    encodeJson(buildExport({ journalEntries: ENTRIES, reminders: [buildReminder({ time: "9" })] })),
  ],
])("shows %s and imports nothing", async (expectedMessage, bytes) => {
  const phone = await chooseFile(bytes);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(await phone.readStoredRows("journalEntries")).toEqual([]);
});

it("adds the remaining rows when a failed import is repeated", async () => {
  const phone = await chooseFile(FILE);
  phone.storage.shouldFailWrite = (key) => key.endsWith(":second");
  await press("Add to this phone");
  expect(screen.getByRole("alert")).toHaveTextContent(/stopped partway/);
  phone.storage.shouldFailWrite = () => false;

  await press("Add to this phone");

  expect(screen.getByText("Import complete")).toBeOnTheScreen();
  expect(await phone.readStoredRows("journalEntries")).toEqual(ENTRIES);
});
