import fc from "fast-check";

import { getLocalDate } from "contracts/timeZones";
import { groupTimeline } from "src/domain/journal/timeline";
import { buildJournalEntry, buildPrayerLog } from "test/support/builders/rows";

it("groups each item under its local month in any time zone", () => {
  const instantNearMonthStart = fc
    .tuple(fc.integer({ min: 0, max: 120 }), fc.integer({ min: -900, max: 900 }))
    .map(([month, minute]) => Date.UTC(2017, month, 1, 0, minute));
  const timeZones = fc.constantFrom("America/New_York", "America/Asuncion", "Pacific/Kiritimati");

  fc.assert(
    fc.property(fc.array(instantNearMonthStart), timeZones, (instants, timeZone) => {
      const logs = instants.map((startedAt) => buildPrayerLog({ startedAt }));
      const expectedKeys = instants
        .sort((first, second) => second - first)
        .map((instant) => getLocalDate(instant, timeZone).slice(0, 7));

      const months = groupTimeline([], logs, timeZone);

      expect(months.flatMap(({ key, data }) => data.map(() => key))).toEqual(expectedKeys);
    }),
    { seed: 1 },
  );
});

it("groups an answered prayer by answeredOn", () => {
  const entry = buildJournalEntry({
    kind: "answered_prayer",
    answeredOn: "2026-11-01",
    createdAt: Date.parse("2027-01-10T12:00:00Z"),
  });

  expect(groupTimeline([entry], [], "Pacific/Kiritimati")).toMatchObject([{ key: "2026-11" }]);
});
