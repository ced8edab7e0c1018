import { ALL_WEEKDAYS } from "contracts/fields";
import { getSampleApp } from "dev/fakes/sampleApps";

export const TEST_INSTALLATION_ID = "test-installation";

export const MONDAY_TO_SATURDAY = 0b111_1110;

let rowCount = 0;

function buildRow(content, overrides) {
  rowCount += 1;
  const syncFields = { updatedAt: Date.now(), deleted: false, dirty: true, serverVersion: 0 };
  return { id: `row-${rowCount}`, ...content, ...syncFields, ...overrides };
}

export function buildGuardedApp({ label = "Instagram", ...overrides } = {}) {
  return buildRow(
    {
      installationId: TEST_INSTALLATION_ID,
      platformToken: getSampleApp(label).platformToken,
      label,
      waitSeconds: 5,
      unlockWindowMin: 10,
      enabled: true,
      createdAt: Date.now(),
    },
    overrides,
  );
}

export function buildGateEvent(overrides = {}) {
  return buildRow(
    {
      guardedAppId: "app",
      verseId: "Psalm.90.12.WEB",
      shownAt: Date.now(),
      outcome: "put_down",
      waitedSeconds: 2,
    },
    overrides,
  );
}

export function buildGateSchedule(overrides = {}) {
  return buildRow(
    {
      days: ALL_WEEKDAYS,
      startTime: "22:00",
      endTime: "06:00",
      enabled: true,
      createdAt: Date.now(),
    },
    overrides,
  );
}

export function buildJournalEntry(overrides = {}) {
  return buildRow(
    {
      kind: "reflection",
      title: null,
      body: "A quiet morning.",
      prayedSince: null,
      answeredOn: null,
      linkedThoughtId: null,
      linkedLogId: null,
      conflictOfId: null,
      createdAt: Date.now(),
    },
    overrides,
  );
}

export function buildPrayerLog(overrides = {}) {
  return buildRow(
    {
      sessionId: "thanks-2",
      focus: "thanks",
      startedAt: Date.now(),
      completedSeconds: 120,
      finished: true,
    },
    overrides,
  );
}

export function buildPrayerRequest(overrides = {}) {
  return buildRow(
    { name: "My neighbor", note: "", status: "active", lastPrayedAt: null, createdAt: Date.now() },
    overrides,
  );
}

export function buildReminder(overrides = {}) {
  return buildRow(
    { type: "verse", time: "09:00", days: ALL_WEEKDAYS, enabled: true, createdAt: Date.now() },
    overrides,
  );
}

/** Returns `count` reminders, one for each hour from 00:15, oldest first. */
export function buildHourlyReminders(count: number, overrides = {}) {
  return Array.from({ length: count }, (_item, hour) =>
    buildReminder({ time: `${String(hour).padStart(2, "0")}:15`, createdAt: hour, ...overrides }),
  );
}

export function buildSavedThought(overrides = {}) {
  return buildRow({ type: "reflection", title: "A saved thought", savedAt: Date.now() }, overrides);
}

export function buildSavedVerse(overrides = {}) {
  return buildRow({ id: "Psalm.90.2", savedAt: Date.now() }, overrides);
}
