import fc from "fast-check";

import { TABLE_NAMES } from "contracts/rows";
import { generateSampleData } from "dev/sampleData/generateSampleData";
import { clearLocalData } from "src/redux/localData/clearLocalData";
import { exportData } from "src/redux/localData/exportData";
import { importData, pickExport } from "src/redux/localData/importData";
import { saveRows } from "src/redux/rows/writeRows";
import { getRowKeyPrefix } from "src/services/database/storageKeys";
import { launchStore } from "test/support/app/launchStore";
import {
  buildGateEvent,
  buildJournalEntry,
  TEST_INSTALLATION_ID,
} from "test/support/builders/rows";

const ENTRY_PREFIX = getRowKeyPrefix("journalEntries");

const bodyArbitrary = fc
  .array(
    fc.oneof(
      fc.constantFrom("🙏🏽", "שָׁלוֹם", "\u202Eسلام", "<script>alert(1)</script>", '"\\', "\r\n"),
      fc.constantFrom("\uFEFF", "\u2028", "\0", "\uD83D"),
      fc.string({ unit: "binary", minLength: 1 }),
    ),
    { minLength: 1 },
  )
  .map((parts) => parts.join(""));

function sortById(rows) {
  return [...rows].sort((first, second) => first.id.localeCompare(second.id));
}

function readExport(phone) {
  return JSON.parse(phone.files.sharedFiles[0].text);
}

it("restores every row after export, delete all and import", async () => {
  const seedArbitrary = fc.integer({ min: 1, max: 1_000_000 });
  const property = fc.asyncProperty(
    seedArbitrary,
    fc.array(bodyArbitrary),
    async (seed, bodies) => {
      const rows = generateSampleData({
        size: "oneMonth",
        now: Date.now(),
        timeZone: "UTC",
        installationId: TEST_INSTALLATION_ID,
        seed,
      });
      rows.journalEntries.push(
        ...bodies.map((body) => buildJournalEntry({ body, dirty: false, serverVersion: 3 })),
      );
      const { phone, dispatch } = await launchStore(rows);

      await dispatch(exportData());
      await dispatch(clearLocalData());
      expect(await phone.readStoredRows("journalEntries")).toEqual([]);
      phone.files.pickedBytes = Buffer.from(phone.files.sharedFiles[0].text);
      const { content } = await dispatch(pickExport());
      await dispatch(importData(content));

      for (const table of TABLE_NAMES) {
        const expectedRows = rows[table].map((row) => ({ ...row, dirty: true, serverVersion: 0 }));
        expect(sortById(await phone.readStoredRows(table))).toEqual(sortById(expectedRows));
      }
    },
  );

  await fc.assert(property, { seed: 4, numRuns: 12 });
});

it("exports gate events that the state does not hold", async () => {
  const { phone, dispatch } = await launchStore({
    gateEvents: [buildGateEvent({ shownAt: Date.UTC(2018, 0, 1) })],
  });

  await dispatch(exportData());

  expect(readExport(phone).tables.gateEvents).toHaveLength(1);
});

it("omits the text of a deleted entry", async () => {
  const { phone, dispatch } = await launchStore({
    journalEntries: [buildJournalEntry({ deleted: true })],
  });

  await dispatch(exportData());

  expect(readExport(phone).tables.journalEntries).toEqual([]);
});

it("exports the preferences and no privacy or device setting", async () => {
  const { phone, dispatch } = await launchStore({ settings: { translation: "KJV" } });

  await dispatch(exportData());

  expect(readExport(phone).settings).toEqual({
    translation: "KJV",
    theme: "system",
    isReadAloudEnabled: false,
    defaultGateTiming: { waitSeconds: 5, unlockWindowMin: 10 },
    isDailyPrayerRequired: false,
    waitIncrementSeconds: 0,
  });
});

it("includes the stored text of an invalid row", async () => {
  const { phone, dispatch } = await launchStore();
  phone.storage.values.set(`${ENTRY_PREFIX}a`, '{"body":"Half a');

  await dispatch(exportData());

  expect(readExport(phone).unreadableValues).toEqual([
    { key: `${ENTRY_PREFIX}a`, text: '{"body":"Half a' },
  ]);
});

it("includes the stored text of a quarantined row", async () => {
  const { phone, dispatch } = await launchStore();
  phone.storage.values.set(`${ENTRY_PREFIX}a`, "Half a");
  await dispatch(saveRows("journalEntries", [buildJournalEntry({ id: "a" })]));

  await dispatch(exportData());

  expect(readExport(phone).unreadableValues.map(({ text }) => text)).toContain("Half a");
});

it("offers no file if a read fails", async () => {
  const { phone, dispatch } = await launchStore({ journalEntries: [buildJournalEntry()] });
  phone.storage.shouldFailRead = (key) => key.startsWith(ENTRY_PREFIX);

  await expect(dispatch(exportData())).rejects.toThrow("Injected read failure");

  expect(phone.files.sharedFiles).toEqual([]);
});
