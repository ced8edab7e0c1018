import { getPassageText } from "scripts/content/scripture";
import { parseThought } from "scripts/content/thoughts";
import { THOUGHT_FILE } from "test/support/builders/contentFiles";

const FILE_PATH = "thoughts/morning.md";
const PASSAGE = getPassageText("Psalm 4:7-8", "WEB");

function parseModifiedFile(oldText, newText) {
  return parseThought(FILE_PATH, THOUGHT_FILE.replace(oldText, newText));
}

it("returns exactly the fields of a Thought", () => {
  expect(parseThought(FILE_PATH, THOUGHT_FILE)).toStrictEqual({
    success: true,
    withdrawn: false,
    item: {
      id: "morning",
      type: "reflection",
      title: "Morning",
      body: "First paragraph.\n\nSecond paragraph.",
      source: "Doorpost",
      premium: false,
      publishedAt: Date.UTC(2026, 4, 4),
    },
  });
});

it.each([
  ["CRLF line endings", /\n/g, "\r\n"],
  ["CR line endings", /\n/g, "\r"],
  ["leading blank lines", /^/, "\n \n"],
  ["spaces after the delimiters", /---/g, "--- "],
  ["no final newline", /\n$/, ""],
  ["a quoted date", "2026-05-04", '"2026-05-04"'],
])("reads the same thought with %s", (_description, oldText, newText) => {
  expect(parseModifiedFile(oldText, newText)).toEqual(parseThought(FILE_PATH, THOUGHT_FILE));
});

it("keeps a thematic break in the body", () => {
  expect(parseModifiedFile("Second", "---\n\nSecond").item.body).toContain("\n---\n");
});

it("keeps a number sign in a quoted title", () => {
  expect(parseModifiedFile("Morning", '"Our #1 hope"').item.title).toBe("Our #1 hope");
});

it.each(["2026-05-04T10:30:00Z", "2026-05-04 06:30 -04:00"])("reads publishedAt %s", (text) => {
  expect(parseModifiedFile("2026-05-04", text).item.publishedAt).toBe(Date.UTC(2026, 4, 4, 10, 30));
});

it.each(["{{Psalm 4:7-8}}", "{{ Psalm\u00A04:7–8 }}"])("expands %s to the WEB text", (text) => {
  expect(parseModifiedFile(/First.*/s, text).item.body).toBe(PASSAGE);
});

it("separates a cited passage from the adjacent lines", () => {
  expect(parseModifiedFile("\n\nSecond", "\n{{cite Psalm 4:7-8}}\nSecond").item.body).toBe(
    `First paragraph.\n\n> ${PASSAGE}\n>\n> Psalm 4:7-8\n\nSecond paragraph.`,
  );
});

it.each([
  ["an unknown type", "reflection", "poem", "type: "],
  ["a missing field", "premium: false\n", "", "premium: Missing required field"],
  ["an unknown field", "type:", "withdraw: true\ntype:", "withdraw: Unknown field"],
  ["an explicit id", "type:", "id: other\ntype:", "id: "],
  ["a body in the front matter", "type:", "body: Text\ntype:", "body: "],
  ["a title that YAML truncates", "Morning", "Our #1 hope", "title: "],
  ["an ambiguous date", "2026-05-04", "04/05/2026", "publishedAt: "],
  ["a nonexistent date", "2026-05-04", "2026-02-30", "publishedAt: "],
  ["a time without an offset", "2026-05-04", "2026-05-04 06:00", "publishedAt: "],
  ["an empty body", /First.*/s, "", "body: "],
  ["a nonexistent verse", "First", "{{Psalm 4:99}}", "body: "],
  ["an unclosed placeholder", "First", "{{Psalm 4:8}", "body: "],
  ["missing front matter", /^---\n/, "", "Expected the file to start with"],
])("names the file and cause of %s", (_description, oldText, newText, expectedText) => {
  expect(parseModifiedFile(oldText, newText).errors).toEqual([
    expect.stringContaining(`${FILE_PATH}: ${expectedText}`),
  ]);
});

it("reports every invalid field of a file", () => {
  expect(parseModifiedFile(/reflection|false/g, "other").errors).toHaveLength(2);
});

it("reports the file's line number for a YAML syntax error", () => {
  expect(parseModifiedFile("Morning", "Morning: a prayer").errors).toEqual([
    expect.stringContaining("at line 3"),
  ]);
});
