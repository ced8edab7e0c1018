import fc from "fast-check";

import gatePrayers from "content/gatePrayers.json";
import {
  chooseGatePrayer,
  chooseGateVerse,
  choosePrayerRequest,
  MAX_GATE_VERSE_LENGTH,
} from "src/domain/gate/gateContent";
import { buildPrayerRequest } from "test/support/builders/rows";

const SEEDS = fc.sample(fc.uuid(), { seed: 1, numRuns: 300 });

describe("chooseGateVerse", () => {
  it("chooses only short verses", () => {
    const lengths = SEEDS.map((seed) => chooseGateVerse(seed, "KJV", []).text.length);

    expect(Math.max(...lengths)).toBeLessThanOrEqual(MAX_GATE_VERSE_LENGTH);
  });

  it("repeats no verse in 100 consecutive gates", () => {
    const verseIds = [];
    for (const seed of SEEDS.slice(0, 100)) {
      verseIds.unshift(chooseGateVerse(seed, "WEB", verseIds).id);
    }

    expect(new Set(verseIds).size).toBe(100);
  });
});

describe("chooseGatePrayer", () => {
  it.each([
    [7, ["morning", "anyTime"]],
    [13, ["anyTime"]],
    [23, ["anyTime", "night"]],
  ])("at hour %i draws from %j", (hour, expectedGroups) => {
    const prayers = new Set(SEEDS.map((seed) => chooseGatePrayer(seed, hour)));

    const groups = Object.keys(gatePrayers).filter((group) =>
      gatePrayers[group].some((prayer) => prayers.has(prayer)),
    );

    expect(groups).toEqual(expectedGroups);
  });

  it("does not repeat previousPrayer", () => {
    const previousPrayer = chooseGatePrayer("seed", 13);

    expect(chooseGatePrayer("seed", 13, previousPrayer)).not.toBe(previousPrayer);
  });
});

describe("choosePrayerRequest", () => {
  it("chooses a request at some gates only", () => {
    const requests = [buildPrayerRequest()];

    const share = SEEDS.filter((seed) => choosePrayerRequest(seed, requests)).length / SEEDS.length;

    expect(share).toBeCloseTo(1 / 3, 1);
  });

  it("never chooses an archived or answered request", () => {
    const requests = [
      buildPrayerRequest({ status: "archived" }),
      buildPrayerRequest({ status: "answered" }),
    ];

    expect(SEEDS.some((seed) => choosePrayerRequest(seed, requests))).toBe(false);
  });
});
