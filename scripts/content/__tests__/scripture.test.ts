import { TRANSLATIONS } from "contracts/content";
import { getPassageText } from "scripts/content/scripture";

describe("getPassageText", () => {
  it("joins the lines of a WEB verse with single spaces", () => {
    expect(getPassageText("Psalm 1:2", "WEB")).toBe(
      "but his delight is in Yahweh’s law. On his law he meditates day and night.",
    );
  });

  it("removes the brackets around supplied KJV words", () => {
    expect(getPassageText("Psalm 23:1", "KJV")).toBe("The LORD is my shepherd; I shall not want.");
  });

  it("removes the KJV paragraph marker", () => {
    expect(getPassageText("Genesis 1:6", "KJV")).toMatch(/^And God said/);
  });

  it("omits the superscription of a psalm", () => {
    expect(getPassageText("Psalm 23:1", "WEB")).not.toContain("David");
  });

  it("removes a quotation mark that closes in a later verse", () => {
    expect(getPassageText("Matthew 11:28", "WEB")).toMatch(/^Come to me[^“”]+$/);
  });

  it("keeps quotation marks that match across the verses of a range", () => {
    expect(getPassageText("John 11:25-26", "WEB")).toMatch(/, “I am the resurrection.+\?”$/);
  });

  it.each(["Matthew 11:28-30", "Numbers 6:24-26"])(
    "removes the quotation marks that enclose all of %s",
    (reference) => {
      expect(getPassageText(reference, "WEB")).not.toMatch(/[“”‘’]/);
    },
  );

  it("throws on a verse that the WEB leaves empty", () => {
    expect(() => getPassageText("Acts 8:36-38", "WEB")).toThrow("Acts 8:37 is missing or empty");
  });

  describe.each(TRANSLATIONS)("in the %s", (translation) => {
    it("joins the verses of a range", () => {
      const verseTexts = ["1 John 4:7", "1 John 4:8"].map((reference) =>
        getPassageText(reference, translation),
      );

      expect(getPassageText("1 John 4:7-8", translation)).toBe(verseTexts.join(" "));
    });

    it("resolves a book name of several words", () => {
      expect(getPassageText("Song of Solomon 8:7", translation)).toMatch(/^Many waters/);
    });

    it.each(["", "John 3", "john 3:16", "John 3:0", "John 3:17-16", "John 3:16-4:1"])(
      "throws on the malformed reference %j",
      (reference) => {
        expect(() => getPassageText(reference, translation)).toThrow(
          `"${reference}" (${translation}): expected a reference`,
        );
      },
    );

    it.each(["Hezekiah 1:1", "John 22:1", "John 3:37", "John 3:36-37"])(
      "throws on the missing passage %s",
      (reference) => {
        expect(() => getPassageText(reference, translation)).toThrow(
          `"${reference}" (${translation})`,
        );
      },
    );
  });
});
