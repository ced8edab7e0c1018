import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { CONTENT_DIRECTORY, readLibrary } from "scripts/content/library";

// `npm run test:bundle` exports the bundles here first.
const EXPORT_DIRECTORY = path.join(__dirname, "../../build/export/_expo/static/js");

function readExportedFile(platform, extension) {
  const directory = path.join(EXPORT_DIRECTORY, platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith(extension));
  return readFileSync(path.join(directory, fileName));
}

/** Hermes stores a string as ASCII if it can, and otherwise as UTF-16. */
function containsText(bytecode, text) {
  return bytecode.includes(text, 0, "utf8") || bytecode.includes(text, 0, "utf16le");
}

// A quote is excluded: its body is Scripture, which may also be one of the daily verses.
const thoughts = readLibrary(CONTENT_DIRECTORY)
  .thoughts.map(({ item }) => item)
  .filter(({ type }) => type !== "quote");

describe.each(["ios", "android"])("the %s bundle", (platform) => {
  const bytecode = readExportedFile(platform, ".hbc");
  const { sources } = JSON.parse(readExportedFile(platform, ".map").toString());

  it("starts at the production entry point", () => {
    expect(sources).toContain("/src/app/createDeviceServices.ts");
  });

  it("contains no module from dev/, test/ or the server", () => {
    const forbiddenPath = /^\/(dev|test|functions|scripts)\/|__tests__|\/react-native-web\//;

    expect(sources.filter((source) => forbiddenPath.test(source))).toEqual([]);
  });

  it("contains the body of every free thought and of no premium thought", () => {
    const bundledIds = thoughts
      .filter(({ body }) => containsText(bytecode, body))
      .map(({ id }) => id);

    expect(bundledIds).toEqual(thoughts.filter(({ premium }) => !premium).map(({ id }) => id));
  });
});
