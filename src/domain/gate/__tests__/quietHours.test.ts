import { HOUR_MS } from "contracts/timeZones";
import { includesTimeRange, isQuietAt, listQuietPeriods } from "src/domain/gate/quietHours";
import { buildGateSchedule } from "test/support/builders/rows";

const NEW_YORK = "America/New_York";
const SATURDAY = 0b100_0000;

function isQuiet(schedules, time) {
  const now = Date.parse(time);
  return isQuietAt(listQuietPeriods(schedules, now, NEW_YORK), now);
}

function getPeriodHours(schedules, time) {
  const periods = listQuietPeriods(schedules, Date.parse(time), NEW_YORK);
  return periods.map(({ startAt, endAt }) => (endAt - startAt) / HOUR_MS);
}

describe("a Saturday schedule from 22:00 to 06:00", () => {
  const schedules = [buildGateSchedule({ days: SATURDAY })];

  it.each([
    ["Saturday 05:00", "2027-01-09T05:00:00-05:00", false],
    ["Saturday 21:59", "2027-01-09T21:59:59-05:00", false],
    ["Saturday 22:00", "2027-01-09T22:00:00-05:00", true],
    ["Sunday 05:59", "2027-01-10T05:59:59-05:00", true],
    ["Sunday 06:00", "2027-01-10T06:00:00-05:00", false],
    ["Sunday 23:00", "2027-01-10T23:00:00-05:00", false],
  ])("at %s (%s) is quiet: %s", (_description, time, isExpected) => {
    expect(isQuiet(schedules, time)).toBe(isExpected);
  });

  it("lasts 7 hours in the night when DST starts", () => {
    expect(getPeriodHours(schedules, "2027-03-13T23:00:00-05:00")).toEqual([7]);
  });

  it("lasts 9 hours in the night when DST ends", () => {
    expect(getPeriodHours(schedules, "2027-11-06T23:00:00-04:00")).toEqual([9]);
  });
});

it("ignores a disabled schedule", () => {
  expect(isQuiet([buildGateSchedule({ enabled: false })], "2027-01-09T23:00:00-05:00")).toBe(false);
});

it("merges overlapping schedules into one period", () => {
  const schedules = [
    buildGateSchedule({ days: SATURDAY, startTime: "21:00", endTime: "23:00" }),
    buildGateSchedule({ days: SATURDAY, startTime: "22:00", endTime: "01:00" }),
  ];

  expect(getPeriodHours(schedules, "2027-01-09T12:00:00-05:00")).toEqual([4]);
});

it("has no period for a schedule that lies inside the hour that DST skips", () => {
  const schedules = [buildGateSchedule({ days: 0b1, startTime: "02:30", endTime: "03:00" })];

  expect(getPeriodHours(schedules, "2027-03-14T01:00:00-05:00")).toEqual([]);
});

it.each([
  ["22:00", "00:00", true],
  ["23:00", "01:00", true],
  ["04:00", "06:00", true],
  ["21:00", "23:00", false],
  ["05:00", "07:00", false],
  ["06:00", "08:00", false],
])("22:00 to 06:00 includes %s to %s: %s", (startTime, endTime, isExpected) => {
  const schedule = { startTime: "22:00", endTime: "06:00" };

  expect(includesTimeRange(schedule, { startTime, endTime })).toBe(isExpected);
});
