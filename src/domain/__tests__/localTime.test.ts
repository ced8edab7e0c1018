import { getDayIndex } from "src/domain/localTime";

describe("getDayIndex", () => {
  it.each([
    ["2027-01-01", 1],
    ["2027-12-31", 365],
    ["2028-02-29", 60],
    ["2028-12-31", 366],
  ])("of %s is %i", (date, expectedIndex) => {
    expect(getDayIndex(date)).toBe(expectedIndex);
  });
});
