import { buildVerses } from "scripts/content/verses";

describe("buildVerses", () => {
  it("returns a row for each translation of a reference", () => {
    const sharedFields = { reference: "1 John 4:7-8", dayIndex: 1, text: expect.any(String) };

    expect(buildVerses(["1 John 4:7-8"])).toEqual([
      { ...sharedFields, id: "1John.4.7-8.WEB", translation: "WEB" },
      { ...sharedFields, id: "1John.4.7-8.KJV", translation: "KJV" },
    ]);
  });

  it("throws on a missing verse", () => {
    expect(() => buildVerses(["John 3:16", "John 3:99"])).toThrow("John 3:99");
  });
});
