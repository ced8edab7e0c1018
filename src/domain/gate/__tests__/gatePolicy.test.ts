import { HOUR_MS, MINUTE_MS } from "contracts/timeZones";
import { getGateWait, getUnlockSeconds } from "src/domain/gate/gatePolicy";
import { buildGateEvent } from "test/support/builders/rows";

const NOW = Date.parse("2027-01-10T12:00:00Z");
const CURRENT_PERIOD = { startAt: NOW - HOUR_MS, endAt: NOW + HOUR_MS };

function getWait(overrides) {
  const defaultInput = {
    baseWaitSeconds: 5,
    waitIncrementSeconds: 5,
    appEvents: [],
    quietPeriods: [],
    now: NOW,
  };
  return getGateWait({ ...defaultInput, ...overrides });
}

function buildContinues(count, shownAt = NOW - MINUTE_MS) {
  return Array.from({ length: count }, () =>
    buildGateEvent({ outcome: "continued", shownAt, waitedSeconds: 0 }),
  );
}

describe("getGateWait", () => {
  it("is the app's own wait when no rule applies", () => {
    expect(getWait({})).toEqual({ reason: "standard", waitSeconds: 5 });
  });

  it("adds waitIncrementSeconds for each Continue in the past hour", () => {
    expect(getWait({ appEvents: buildContinues(2) })).toEqual({
      reason: "recentContinues",
      waitSeconds: 15,
      continueCount: 2,
    });
  });

  it("does not increase while the option is off", () => {
    expect(getWait({ appEvents: buildContinues(2), waitIncrementSeconds: 0 }).waitSeconds).toBe(5);
  });

  it("increases to at most 60 s", () => {
    expect(getWait({ appEvents: buildContinues(30) }).waitSeconds).toBe(60);
  });

  it.each([
    ["is an hour old", buildContinues(1, NOW - HOUR_MS)],
    ["lies in the future", buildContinues(1, NOW + MINUTE_MS)],
    ["was put down", [buildGateEvent({ outcome: "put_down", shownAt: NOW })]],
  ])("ignores an event that %s", (_description, appEvents) => {
    expect(getWait({ appEvents }).waitSeconds).toBe(5);
  });

  it("takes the 60 s of quiet hours over a shorter increased wait", () => {
    expect(getWait({ appEvents: buildContinues(2), quietPeriods: [CURRENT_PERIOD] })).toEqual({
      reason: "quietHours",
      waitSeconds: 60,
    });
  });
});

describe("getUnlockSeconds", () => {
  it("is the app's own window outside quiet hours", () => {
    expect(getUnlockSeconds(10, [], NOW)).toBe(600);
  });

  it.each([
    [10, 300],
    [2, 120],
  ])("limits a %i-minute window to %i s in quiet hours", (unlockWindowMin, expectedSeconds) => {
    expect(getUnlockSeconds(unlockWindowMin, [CURRENT_PERIOD], NOW)).toBe(expectedSeconds);
  });

  it("ends when quiet hours begin", () => {
    expect(getUnlockSeconds(10, [{ startAt: NOW + 90_000, endAt: NOW + HOUR_MS }], NOW)).toBe(90);
  });

  it("lasts at least 1 s", () => {
    expect(getUnlockSeconds(10, [{ startAt: NOW + 1, endAt: NOW + HOUR_MS }], NOW)).toBe(1);
  });
});
