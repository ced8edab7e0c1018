import path from "node:path";

import { parsePrayerSession, readPrayerSessions } from "scripts/content/prayerSessions";
import { getPassageText } from "scripts/content/scripture";
import { createContentDirectory } from "test/support/builders/contentFiles";

const FILE_PATH = "sessions/evening.yaml";
const FILE_TEXT = `title: Evening
focus: thanks
minutes: 2
premium: true
steps:
  - text:
      Be
      still.
    scripture: Psalm 46:10
    seconds: 100
  - text: Amen.
    requestCount: 2
    seconds: 20
`;

describe("parsePrayerSession", () => {
  it("returns the session with its id and Scripture text", () => {
    const reference = "Psalm 46:10";
    const text = { WEB: getPassageText(reference, "WEB"), KJV: getPassageText(reference, "KJV") };

    expect(parsePrayerSession(FILE_PATH, FILE_TEXT)).toStrictEqual({
      success: true,
      withdrawn: false,
      item: {
        id: "evening",
        title: "Evening",
        focus: "thanks",
        minutes: 2,
        premium: true,
        steps: [
          { text: "Be still.", scripture: { reference, text }, seconds: 100 },
          { text: "Amen.", requestCount: 2, seconds: 20 },
        ],
      },
    });
  });

  it("accepts a byte-order mark and CRLF line endings", () => {
    const fileText = `\uFEFF${FILE_TEXT.replaceAll("\n", "\r\n")}`;

    expect(parsePrayerSession(FILE_PATH, fileText)).toEqual(
      parsePrayerSession(FILE_PATH, FILE_TEXT),
    );
  });

  it.each([
    ["a missing verse", "46:10", "46:99", "steps.0.scripture"],
    ["a wrong sum of seconds", "seconds: 20", "seconds: 21", "steps"],
    ["an unknown focus", "thanks", "praise", "focus"],
    ["a missing field", "title: Evening", "", "title"],
    ["an unknown field", "requestCount", "requests", "steps.1.requests"],
    ["an explicit id", "title:", "id: other\ntitle:", "id"],
  ])("names the file and field of %s", (_description, validText, invalidText, field) => {
    expect(parsePrayerSession(FILE_PATH, FILE_TEXT.replace(validText, invalidText))).toEqual({
      success: false,
      errors: [expect.stringContaining(`${FILE_PATH}: ${field}: `)],
    });
  });

  it("names the file and line of a YAML syntax error", () => {
    expect(parsePrayerSession(FILE_PATH, "title: One\ntitle: Two")).toEqual({
      success: false,
      errors: [expect.stringMatching(/^sessions\/evening\.yaml: .+ at line 2/)],
    });
  });

  it("rejects an empty file", () => {
    expect(parsePrayerSession(FILE_PATH, "")).toEqual({
      success: false,
      errors: [expect.stringContaining(FILE_PATH)],
    });
  });
});

describe("readPrayerSessions", () => {
  let content;

  beforeEach(() => {
    content = createContentDirectory();
  });

  afterEach(() => content.remove());

  it("throws an error that names every invalid file", () => {
    content.write("publishedPrayerSessions/first.yaml", "");
    content.write("publishedPrayerSessions/second.yaml", "");
    const directory = path.join(content.path, "publishedPrayerSessions");

    expect(() => readPrayerSessions(directory)).toThrow(/first\.yaml.+\n.+second\.yaml/);
  });
});
