import { THOUGHT_TYPES } from "contracts/content";
import { getActiveItems } from "scripts/content/contentFiles";
import { CONTENT_DIRECTORY, readLibrary } from "scripts/content/library";

const thoughts = getActiveItems(readLibrary(CONTENT_DIRECTORY).thoughts);

function countOriginalWords(body) {
  return body.replaceAll(/^>.*$/gm, "").trim().split(/\s+/).length;
}

it.each(THOUGHT_TYPES)("has free and premium thoughts of type %s", (expectedType) => {
  const premiumValues = thoughts
    .filter(({ type }) => type === expectedType)
    .map(({ premium }) => premium);

  expect(new Set(premiumValues)).toEqual(new Set([true, false]));
});

it("has no duplicate title", () => {
  expect(new Set(thoughts.map(({ title }) => title)).size).toBe(thoughts.length);
});

it("keeps quotes within 200 characters", () => {
  expect(thoughts.filter(({ type, body }) => type === "quote" && body.length > 200)).toEqual([]);
});

it("keeps stories and reflections between 150 and 350 words, excluding cited passages", () => {
  const outliers = thoughts
    .filter(({ type }) => type === "story" || type === "reflection")
    .map(({ id, body }) => ({ id, wordCount: countOriginalWords(body) }))
    .filter(({ wordCount }) => wordCount < 150 || wordCount > 350);

  expect(outliers).toEqual([]);
});
