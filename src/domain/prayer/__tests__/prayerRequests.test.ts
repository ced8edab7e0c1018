import { getPrayedSince } from "src/domain/prayer/prayerRequests";
import { formatRequestDates } from "src/domain/prayer/prayerTexts";
import { buildPrayerRequest } from "test/support/builders/rows";

const TODAY = "2027-01-10";

it("limits prayedSince to today", () => {
  const request = buildPrayerRequest({ createdAt: Date.parse("2027-01-12") });

  expect(getPrayedSince(request, TODAY, "UTC")).toBe(TODAY);
});

it.each([
  ["2027-01-10", null, "Added today"],
  ["2027-01-03", "2027-01-09", "Added Jan 3 · Prayed yesterday"],
  ["2026-12-30", "2027-01-08", "Added Dec 30, 2026 · Prayed Jan 8"],
])("formats a request added on %s and prayed for on %s", (createdOn, prayedOn, expectedText) => {
  const request = buildPrayerRequest({
    createdAt: Date.parse(createdOn),
    lastPrayedAt: prayedOn && Date.parse(prayedOn),
  });

  expect(formatRequestDates(request, TODAY, "UTC")).toBe(expectedText);
});
