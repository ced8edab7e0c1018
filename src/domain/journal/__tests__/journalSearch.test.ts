import {
  getEntryExcerpt,
  getSearchTerms,
  indexNextBatch,
  searchEntries,
} from "src/domain/journal/journalSearch";
import { buildJournalEntry } from "test/support/builders/rows";

describe("searchEntries", () => {
  it.each([
    ["a decomposed accent", "Zoe\u0308 called", "zoë"],
    ["a typographic apostrophe", "God’s time", "god's"],
    ["terms in another order", "peace at night", "night peace"],
    ["regular expression syntax", "why (not)?", "(not)?"],
  ])("matches %s", (_description, body, query) => {
    const entry = buildJournalEntry({ body });

    expect(searchEntries([entry], getSearchTerms(query))).toEqual([entry]);
  });

  it("requires every term", () => {
    const entry = buildJournalEntry({ body: "peace at night" });

    expect(searchEntries([entry], getSearchTerms("peace morning"))).toEqual([]);
  });
});

describe("indexNextBatch", () => {
  it("splits long entries into several batches", () => {
    const entries = Array.from({ length: 15 }, () =>
      buildJournalEntry({ body: "a".repeat(10_000) }),
    );

    expect([indexNextBatch(entries), indexNextBatch(entries)]).toEqual([true, false]);
  });
});

describe("getEntryExcerpt", () => {
  it("starts shortly before a match deep in the body", () => {
    expect(getEntryExcerpt(`${"word ".repeat(200)}Café`, "cafe")).toMatch(/^…(word ){4,6}Café$/);
  });

  it("finds the match in a script that normalization lengthens", () => {
    const [term] = getSearchTerms("은혜");

    expect(getEntryExcerpt(`${"사랑 ".repeat(100)}은혜`, term)).toMatch(/^…(사랑 )+은혜$/);
  });

  it("does not split a surrogate pair", () => {
    expect(getEntryExcerpt(`a${"🙏".repeat(200)}`)).toMatch(/^a(🙏)+$/u);
  });
});
