import gatePrayers from "content/gatePrayers.json";

const prayers = Object.values(gatePrayers).flat();

describe("the gate prayers", () => {
  it("include at least 72 lines", () => {
    expect(prayers.length).toBeGreaterThanOrEqual(72);
  });

  it.each(["morning", "anyTime", "night"])("include at least 15 %s lines", (period) => {
    expect(gatePrayers[period].length).toBeGreaterThanOrEqual(15);
  });

  it("are distinct", () => {
    expect(new Set(prayers).size).toBe(prayers.length);
  });

  it("have at most 70 characters", () => {
    expect(prayers.filter((prayer) => prayer.length > 70)).toEqual([]);
  });
});
