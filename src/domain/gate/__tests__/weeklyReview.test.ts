import { buildWeeklyReview, getPeakGateHours } from "src/domain/gate/weeklyReview";
import { buildGateEvent, buildPrayerLog } from "test/support/builders/rows";

const timeZone = "America/New_York";
const parseTime = (localTime) => Date.parse(`${localTime}:00-05:00`);
const buildEvents = (...localTimes) =>
  localTimes.map((time) => buildGateEvent({ shownAt: parseTime(time) }));
const buildReview = (source) =>
  buildWeeklyReview({ events: [], logs: [], timeZone, ...source }, "2027-01-10");

describe("buildWeeklyReview", () => {
  it("counts an event on its local day", () => {
    const { thisWeek } = buildReview({ events: buildEvents("2027-01-09T23:30") });

    expect(thisWeek.days.map(({ putDownCount }) => putDownCount)).toEqual([0, 0, 0, 0, 0, 1, 0]);
  });

  it("divides the weeks at local midnight", () => {
    const events = buildEvents("2027-01-03T23:59", "2027-01-04T00:00", "2027-01-04T00:01");

    const { thisWeek, lastWeek } = buildReview({ events });

    expect([lastWeek.putDownCount, thisWeek.putDownCount]).toEqual([1, 2]);
  });

  describe("with three sessions on two days", () => {
    const logs = ["2027-01-08T07:00", "2027-01-08T21:00", "2027-01-10T07:00"].map((time) =>
      buildPrayerLog({ startedAt: parseTime(time), completedSeconds: 120 }),
    );

    it("sums the minutes prayed", () => {
      expect(buildReview({ logs }).thisWeek.prayedMinutes).toBe(6);
    });

    it("counts each day once", () => {
      expect(buildReview({ logs }).thisWeek.prayedDayCount).toBe(2);
    });
  });
});

describe("getPeakGateHours", () => {
  it("finds two hours that cross midnight", () => {
    const events = buildEvents(
      "2027-01-08T23:10",
      "2027-01-09T00:20",
      "2027-01-09T23:50",
      "2027-01-09T12:00",
    );

    expect(getPeakGateHours(events, timeZone)).toEqual({
      startTime: "23:00",
      endTime: "01:00",
      gateCount: 3,
    });
  });

  it("is null for too few gates to show a pattern", () => {
    expect(
      getPeakGateHours(buildEvents("2027-01-08T23:10", "2027-01-09T23:20"), timeZone),
    ).toBeNull();
  });
});
