import { THOUGHT_TYPES } from "contracts/content";
import { formatSharedText, formatThoughtCaption } from "src/domain/thoughts/thoughtTexts";
import { buildThought } from "test/support/builders/thoughts";

describe("formatSharedText", () => {
  it("returns a free thought as plain text with its source", () => {
    const text = formatSharedText(buildThought({ body: "Be *still*\nand know.\n\n> Selah." }));

    expect(text).toBe(
      "Morning\n\nBe still and know.\n\nSelah.\n\n— Doorpost\nShared from Doorpost",
    );
  });

  it.each(THOUGHT_TYPES)("omits the body of a premium %s", (type) => {
    const thought = buildThought({ type, premium: true });

    expect(formatSharedText(thought)).not.toContain(thought.body);
  });
});

describe("formatThoughtCaption", () => {
  it("rounds the reading time up", () => {
    const body = Array.from({ length: 201 }, () => "word").join(" ");

    expect(formatThoughtCaption({ type: "story", body })).toBe("Story · 2 min");
  });

  it("omits the reading time without a body", () => {
    expect(formatThoughtCaption({ type: "sermon_excerpt" })).toBe("Sermon");
  });
});
