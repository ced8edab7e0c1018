import fc from "fast-check";

import {
  cacheSystemOffsets,
  DAY_MS,
  getInstant,
  getLocalDate,
  getUtcOffsetMs,
  HOUR_MS,
} from "contracts/timeZones";

const NEW_YORK = "America/New_York";

describe("getLocalDate", () => {
  it("agrees with Intl for any instant and zone", () => {
    const instants = fc.integer({ min: Date.UTC(2015, 0), max: Date.UTC(2040, 0) });
    const timeZones = fc.constantFrom(...Intl.supportedValuesOf("timeZone"));

    fc.assert(
      fc.property(instants, timeZones, (instant, timeZone) => {
        const expectedDate = new Date(instant).toLocaleDateString("sv-SE", { timeZone });
        expect(getLocalDate(instant, timeZone)).toBe(expectedDate);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe("getUtcOffsetMs", () => {
  it("changes at the exact instant of a DST transition", () => {
    const transitionAt = Date.parse("2027-03-14T07:00:00Z");

    expect(getUtcOffsetMs(transitionAt - 1, NEW_YORK)).toBe(-5 * HOUR_MS);
    expect(getUtcOffsetMs(transitionAt, NEW_YORK)).toBe(-4 * HOUR_MS);
  });

  it.each([
    ["GMT+1", 1],
    ["GMT+08:00", 8],
    ["GMT-0330", -3.5],
  ])("reads the fixed offset of %s", (timeZone, expectedHours) => {
    expect(getUtcOffsetMs(0, timeZone)).toBe(expectedHours * HOUR_MS);
  });

  it("throws for an unknown time zone", () => {
    expect(() => getUtcOffsetMs(0, "Mars/Olympus")).toThrow(RangeError);
  });
});

describe("cacheSystemOffsets", () => {
  it("serves the days around now, with a transition, from Date", () => {
    const transitionAt = Date.parse("2027-03-14T07:00:00Z");
    const getTimezoneOffset = jest
      .spyOn(Date.prototype, "getTimezoneOffset")
      .mockImplementation(function () {
        return this.getTime() < transitionAt ? 300 : 240;
      });
    // Intl would throw for this name.
    const timeZone = "System/Zone";

    cacheSystemOffsets(transitionAt, timeZone);
    getTimezoneOffset.mockRestore();

    const offsetHours = [-3 * DAY_MS, -1, 0, 3 * DAY_MS].map(
      (distanceMs) => getUtcOffsetMs(transitionAt + distanceMs, timeZone) / HOUR_MS,
    );
    expect(offsetHours).toEqual([-5, -5, -4, -4]);
  });
});

describe("getInstant", () => {
  it.each([
    ["an ordinary time", "2027-01-10", "09:00", "2027-01-10T14:00:00Z"],
    ["a time after a transition on the same day", "2027-03-14", "09:00", "2027-03-14T13:00:00Z"],
    ["a skipped time to the hour after", "2027-03-14", "02:30", "2027-03-14T07:30:00Z"],
    ["a repeated time to its first occurrence", "2027-11-07", "01:30", "2027-11-07T05:30:00Z"],
  ])("resolves %s", (_description, date, time, expectedInstant) => {
    expect(getInstant(date, time, NEW_YORK)).toBe(Date.parse(expectedInstant));
  });
});
