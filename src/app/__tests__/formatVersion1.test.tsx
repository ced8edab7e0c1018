// The fixtures are data that users hold. If a test fails, add a migration; never edit a fixture.
import { readFileSync } from "node:fs";
import { screen } from "@testing-library/react-native";

import { DEFAULT_SETTINGS } from "src/domain/settings";
import { selectJournalDrafts } from "src/redux/journal/journalDraftsSlice";
import { selectIsJournalLockEnabled } from "src/redux/journalLock/journalLockSlice";
import { importData, pickExport } from "src/redux/localData/importData";
import { selectSettings } from "src/redux/settings/settingsSlice";
import { launchHeadlessApp } from "test/support/app/headlessApp";
import { launchStore } from "test/support/app/launchStore";
import { launchApp, openSampleApp, press } from "test/support/app/renderApp";
import { createTestPhone } from "test/support/phone/testPhone";
import exportFile from "test/fixtures/exportVersion1.json";
import storedValues from "test/fixtures/storageVersion1.json";

/** Both fixtures hold these rows, one of each table. */
const EXPECTED_ROWS = Object.entries(exportFile.tables);

describe("stored values", () => {
  async function createPhone() {
    const phone = await createTestPhone();
    phone.storage.values = new Map(Object.entries(storedValues));
    return phone;
  }

  async function launchAndGetState() {
    const { store } = await launchHeadlessApp(await createPhone());
    return store.getState();
  }

  it.each(EXPECTED_ROWS)("yield the row of %s", async (table, expectedRows) => {
    const phone = await createPhone();

    await launchHeadlessApp(phone);

    expect(await phone.readStoredRows(table)).toMatchObject(expectedRows);
  });

  it("contain nothing that the launch finds invalid", async () => {
    const state = await launchAndGetState();

    expect(state.launch.invalidKeys).toEqual({});
  });

  it("keep their settings and get the defaults of the newer ones", async () => {
    const state = await launchAndGetState();

    expect(selectSettings(state)).toEqual({
      ...DEFAULT_SETTINGS,
      hasCompletedOnboarding: true,
      translation: "KJV",
      theme: "dark",
    });
  });

  it("leave the journal lock off", async () => {
    const state = await launchAndGetState();

    expect(selectIsJournalLockEnabled(state)).toBe(false);
  });

  it("keep their draft", async () => {
    const state = await launchAndGetState();

    expect(selectJournalDrafts(state)).toMatchObject([{ values: { body: "Half a thought" } }]);
  });

  it("appear in the Journal", async () => {
    await launchApp(await createPhone());

    await press("Journal");

    expect(screen.getByText("Home again")).toBeOnTheScreen();
  });

  it("set the wait at the Gate", async () => {
    const phone = await createPhone();
    await launchApp(phone);

    await openSampleApp(phone);
    expect(screen.getByRole("button", { name: "Continue to app in 8" })).toBeOnTheScreen();
  });
});

describe("an export file", () => {
  async function importFile() {
    const app = await launchStore();
    app.phone.files.pickedBytes = readFileSync("test/fixtures/exportVersion1.json");
    const { content } = await app.dispatch(pickExport());
    await app.dispatch(importData(content));
    return app;
  }

  it.each(EXPECTED_ROWS)("yields the row of %s", async (table, expectedRows) => {
    const { phone } = await importFile();

    expect(await phone.readStoredRows(table)).toMatchObject(expectedRows);
  });

  it("yields its draft", async () => {
    const { getState } = await importFile();

    expect(selectJournalDrafts(getState())).toMatchObject([{ values: { body: "Half a thought" } }]);
  });

  it("yields its settings", async () => {
    const { getState } = await importFile();

    expect(selectSettings(getState())).toMatchObject(exportFile.settings);
  });
});
