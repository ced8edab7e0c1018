import { readLibrary } from "scripts/content/library";
import {
  createContentDirectory,
  SESSION_FILE,
  THOUGHT_FILE,
} from "test/support/builders/contentFiles";

let content;

beforeEach(() => {
  content = createContentDirectory();
});

afterEach(() => content.remove());

it("accepts a UTF-8 byte-order mark", () => {
  content.write("thoughts/morning.md", `\uFEFF${THOUGHT_FILE}`);

  expect(readLibrary(content.path).thoughts).toHaveLength(1);
});

it.each([".DS_Store", "morning.md~", "morning.md.bak", "~$morning.md", "Thumbs.db"])(
  "ignores %s",
  (fileName) => {
    content.write(`thoughts/${fileName}`, "");

    expect(readLibrary(content.path).thoughts).toEqual([]);
  },
);

it.each([
  ["thoughts/morning.md.txt", THOUGHT_FILE, "Expected a file with the extension .md"],
  ["thoughts/morning copy.md", THOUGHT_FILE, "id: "],
  ["thoughts/utf16.md", Buffer.from(`\uFEFF${THOUGHT_FILE}`, "utf16le"), "The encoding is not"],
  ["thoughts/latin1.md", Buffer.from(`${THOUGHT_FILE}café`, "latin1"), "The encoding is not"],
  ["thoughts/large.md", "a".repeat(200_001), "Expected at most 200000 bytes"],
  ["publishedPrayerSessions/thanks-2.yaml", SESSION_FILE, "id: A bundled session"],
])("rejects %s", (relativePath, data, expectedText) => {
  content.write(relativePath, data);

  expect(() => readLibrary(content.path)).toThrow(`${relativePath}: ${expectedText}`);
});

it("lists the errors of both directories", () => {
  content.write("thoughts/morning.md", "");
  content.write("publishedPrayerSessions/evening.yaml", "");

  expect(() => readLibrary(content.path)).toThrow(/morning\.md.+\n.+evening\.yaml/);
});
