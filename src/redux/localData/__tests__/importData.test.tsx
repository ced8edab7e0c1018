import { importData, pickExport, previewImport } from "src/redux/localData/importData";
import { rowSlices } from "src/redux/rows/rowSlices";
import { lastSyncedAtChanged } from "src/redux/sync/syncSlice";
import { launchStore } from "test/support/app/launchStore";
import { buildExport, encodeJson } from "test/support/builders/exportFiles";
import { buildGuardedApp, buildJournalEntry, buildReminder } from "test/support/builders/rows";

const ENTRY = buildJournalEntry({ id: "entry", body: "From the file", updatedAt: 1000 });

async function importRows({ phone, dispatch }, rowsByTable, overrides = {}) {
  phone.files.pickedBytes = encodeJson(buildExport(rowsByTable, overrides));
  const { content } = await dispatch(pickExport());
  await dispatch(importData(content));
}

describe("journal entries", () => {
  it("keeps both texts of an entry that differs", async () => {
    const storedEntry = { ...ENTRY, body: "From the phone" };
    const app = await launchStore({ journalEntries: [storedEntry] });

    await importRows(app, { journalEntries: [ENTRY] });

    expect(await app.phone.readStoredRows("journalEntries")).toEqual([
      storedEntry,
      { ...ENTRY, id: expect.any(String), conflictOfId: "entry" },
    ]);
  });

  it("changes nothing on a second import of the same file", async () => {
    const app = await launchStore({ journalEntries: [{ ...ENTRY, body: "From the phone" }] });
    const rows = { journalEntries: [ENTRY, buildJournalEntry()] };
    await importRows(app, rows);
    const storedValues = new Map(app.phone.storage.values);

    await importRows(app, rows);

    expect(app.phone.storage.values).toEqual(storedValues);
  });

  it("restores a deleted entry as a new edit of its server version", async () => {
    const app = await launchStore({
      journalEntries: [{ ...ENTRY, deleted: true, dirty: false, serverVersion: 4 }],
    });

    await importRows(app, { journalEntries: [ENTRY] });

    expect(await app.phone.readStoredRows("journalEntries")).toEqual([
      { ...ENTRY, updatedAt: Date.now(), serverVersion: 4 },
    ]);
  });

  it("gives a missing entry a new updatedAt on a phone that has synced", async () => {
    const app = await launchStore();
    app.dispatch(lastSyncedAtChanged(Date.now()));

    await importRows(app, { journalEntries: [ENTRY] });

    expect(await app.phone.readStoredRows("journalEntries")).toEqual([
      { ...ENTRY, updatedAt: Date.now() },
    ]);
  });
});

it("keeps the phone's version of a reminder that differs", async () => {
  const reminder = buildReminder({ time: "06:00" });
  const app = await launchStore({ reminders: [reminder] });

  await importRows(app, { reminders: [{ ...reminder, time: "22:00", updatedAt: Date.now() + 1 }] });

  expect(await app.phone.readStoredRows("reminders")).toEqual([reminder]);
});

describe("guarded apps", () => {
  it("keeps the installationId of another phone's app", async () => {
    const guardedApp = buildGuardedApp({ installationId: "other-phone" });
    const app = await launchStore();

    await importRows(app, { guardedApps: [guardedApp] });

    expect(await app.phone.readStoredRows("guardedApps")).toEqual([guardedApp]);
  });

  it("does not add to a selection that was made after the export", async () => {
    const currentApp = buildGuardedApp();
    const app = await launchStore({ guardedApps: [currentApp] });

    await importRows(app, { guardedApps: [buildGuardedApp()] });

    expect(await app.phone.readStoredRows("guardedApps")).toEqual([currentApp]);
  });

  it("does not restore a removed app", async () => {
    const removedApp = buildGuardedApp({ deleted: true });
    const app = await launchStore({ guardedApps: [removedApp] });

    await importRows(app, { guardedApps: [removedApp] });

    expect(await app.phone.readStoredRows("guardedApps")).toEqual([removedApp]);
  });
});

it("imports only the settings that are at their default on the phone", async () => {
  const app = await launchStore({ settings: { theme: "dark" } });

  await importRows(app, {}, { settings: { theme: "light", translation: "KJV" } });

  expect(app.getState().settings).toMatchObject({ theme: "dark", translation: "KJV" });
});

it("copies the rows of a partly written batch to the state", async () => {
  const app = await launchStore();
  app.phone.storage.shouldFailWrite = (key) => key.endsWith(":second");
  const journalEntries = [ENTRY, buildJournalEntry({ id: "second" })];

  await expect(importRows(app, { journalEntries })).rejects.toThrow("Injected write failure");

  expect(rowSlices.journalEntries.selectAll(app.getState())).toEqual([ENTRY]);
});

it("writes nothing during a preview", async () => {
  const { phone, dispatch } = await launchStore();
  phone.files.pickedBytes = encodeJson(buildExport({ journalEntries: [ENTRY] }));
  const storedValues = new Map(phone.storage.values);

  const { content } = await dispatch(pickExport());
  await dispatch(previewImport(content));

  expect(phone.storage.values).toEqual(storedValues);
});

it("releases a file over 100 MB without reading it", async () => {
  const { phone, dispatch } = await launchStore();
  const file = { byteCount: 100_000_001, readBytes: jest.fn(), release: jest.fn() };
  phone.files.pickFile = async () => file;

  const { problem } = await dispatch(pickExport());

  expect(problem).toEqual({ cause: "tooLarge" });
  expect(file.readBytes).not.toHaveBeenCalled();
  expect(file.release).toHaveBeenCalled();
});
