import { ALL_WEEKDAYS } from "contracts/fields";
import { getSampleApp } from "dev/fakes/sampleApps";

export const TEST_INSTALLATION_ID = "test-installation";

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

export function buildSavedThought(overrides = {}) {
  return buildRow({ type: "reflection", title: "A saved thought", savedAt: Date.now() }, overrides);
}

export function buildSavedVerse(overrides = {}) {
  return buildRow({ id: "Psalm.90.2", savedAt: Date.now() }, overrides);
}

const PUBLISHED_AT = Date.parse("2027-01-01T00:00:00Z");

export function buildThought(overrides = {}) {
  return {
    id: "morning",
    type: "reflection",
    title: "Morning",
    body: "The day begins quietly.",
    source: "Doorpost",
    premium: false,
    publishedAt: PUBLISHED_AT,
    ...overrides,
  };
}

/** Returns `count` thoughts in feed order, titled "Thought 0" onward. */
export function buildThoughts(count: number, overrides = {}) {
  return Array.from({ length: count }, (_, index) =>
    buildThought({
      id: `thought-${index}`,
      title: `Thought ${index}`,
      publishedAt: PUBLISHED_AT - index,
      ...overrides,
    }),
  );
}
