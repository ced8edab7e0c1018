import { readFileSync, rmSync } from "node:fs";
import path from "node:path";

import { PREBUILD_TIMEOUT_MS, prebuildProjectCopy } from "test/native/prebuild";

let projectRoot;

beforeAll(() => {
  projectRoot = prebuildProjectCopy("all", { APP_VARIANT: "development" });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectRoot, { recursive: true }));

describe("the development variant without deployment variables", () => {
  it.each([
    ["ios/DoorpostDev/DoorpostDev.entitlements", "<string>group.app.doorpost.dev</string>"],
    ["android/app/build.gradle", "applicationId 'app.doorpost.dev'"],
  ])("has its own identifier in %s", (filePath, expectedText) => {
    expect(readFileSync(path.join(projectRoot, filePath), "utf8")).toContain(expectedText);
  });
});
