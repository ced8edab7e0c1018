import { buildStarterThoughts } from "scripts/content/starterThoughts";

const NOW = 1000;
const EMPTY_STARTER_SET = { thoughts: [], lockedThoughts: [] };
const LOCKED_FIELDS = { id: "morning", type: "story", title: "Morning", publishedAt: NOW };

function buildEntry(fields) {
  const item = { ...LOCKED_FIELDS, body: "Text", source: "Doorpost", premium: false, ...fields };
  return { item, withdrawn: false };
}

it("lists free thoughts newest first", () => {
  const older = buildEntry({ id: "older", publishedAt: NOW - 1 });
  const newer = buildEntry({ id: "newer" });

  expect(buildStarterThoughts([older, newer], NOW).thoughts).toEqual([newer.item, older.item]);
});

it("includes only the locked fields of a premium thought", () => {
  expect(buildStarterThoughts([buildEntry({ premium: true })], NOW)).toStrictEqual({
    thoughts: [],
    lockedThoughts: [LOCKED_FIELDS],
  });
});

describe.each([true, false])("with premium %s", (premium) => {
  it("omits a thought whose publishedAt is in the future", () => {
    expect(buildStarterThoughts([buildEntry({ premium })], NOW - 1)).toEqual(EMPTY_STARTER_SET);
  });

  it("omits a withdrawn thought", () => {
    const entry = { ...buildEntry({ premium }), withdrawn: true };

    expect(buildStarterThoughts([entry], NOW)).toEqual(EMPTY_STARTER_SET);
  });
});
