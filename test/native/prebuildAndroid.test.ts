import { existsSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";

import { AndroidConfig } from "expo/config-plugins";

import { PREBUILD_TIMEOUT_MS, prebuildProjectCopy } from "test/native/prebuild";
import { PRODUCTION_ENVIRONMENT } from "test/native/productionEnvironment";
import { listRepositoryFiles, REPOSITORY_ROOT } from "test/native/repositoryFiles";

const { Manifest } = AndroidConfig;

let projectRoot;
let appManifest;

const getAndroidPath = (filePath) => path.join(projectRoot, "android", filePath);
const readAndroidFile = (filePath) => readFileSync(getAndroidPath(filePath), "utf8");
const listPermissions = ({ manifest }) => (manifest["uses-permission"] ?? []).map(({ $ }) => $);
const listBlockedPermissions = () =>
  listPermissions(appManifest)
    .filter((attributes) => attributes["tools:node"] === "remove")
    .map((attributes) => attributes["android:name"]);

function getGradleProperty(key) {
  const properties = AndroidConfig.Properties.parsePropertiesFile(
    readAndroidFile("gradle.properties"),
  );
  return properties.find((property) => property.key === key).value;
}

beforeAll(async () => {
  projectRoot = prebuildProjectCopy("android", PRODUCTION_ENVIRONMENT);
  appManifest = await Manifest.readAndroidManifestAsync(
    getAndroidPath("app/src/main/AndroidManifest.xml"),
  );
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectRoot, { recursive: true }));

describe("the generated Android app", () => {
  it.each([
    "SCHEDULE_EXACT_ALARM",
    "READ_EXTERNAL_STORAGE",
    "WRITE_EXTERNAL_STORAGE",
    "READ_MEDIA_IMAGES",
  ])("removes the %s permission", (name) => {
    expect(listBlockedPermissions()).toContain(`android.permission.${name}`);
  });

  it.each(listRepositoryFiles("modules/*/AndroidManifest.xml"))(
    "removes no permission that %s declares",
    async (filePath) => {
      const manifest = await Manifest.readAndroidManifestAsync(
        path.join(REPOSITORY_ROOT, filePath),
      );
      const names = listPermissions(manifest).map((attributes) => attributes["android:name"]);

      expect(names.filter((name) => listBlockedPermissions().includes(name))).toEqual([]);
    },
  );

  it("verifies and opens email sign-in links", () => {
    expect(Manifest.getMainActivityOrThrow(appManifest)["intent-filter"]).toContainEqual(
      expect.objectContaining({
        $: expect.objectContaining({ "android:autoVerify": "true" }),
        data: [
          {
            $: {
              "android:scheme": "https",
              "android:host": "auth.example.com",
              "android:pathPrefix": "/__/auth/links",
            },
          },
        ],
      }),
    );
  });

  it.each(["android:fullBackupContent", "android:dataExtractionRules"])(
    "backs up only AsyncStorage's database through %s",
    (attribute) => {
      const resource = Manifest.getMainApplicationOrThrow(appManifest).$[attribute];
      const rules = readAndroidFile(`app/src/main/res/${resource.slice(1)}.xml`);

      expect(new Set(rules.match(/<include .*>/g))).toEqual(
        new Set([
          '<include domain="database" path="RKStorage"/>',
          '<include domain="database" path="RKStorage-wal"/>',
        ]),
      );
    },
  );

  it("permits a backup while the gate's foreground service runs", () => {
    const application = Manifest.getMainApplicationOrThrow(appManifest);

    expect(application.$["android:backupInForeground"]).toBe("true");
  });

  it("raises AsyncStorage's size limit", () => {
    expect(getGradleProperty("AsyncStorage_db_size_in_MB")).toBe("512");
  });

  it("adds the Maven repository that contains Notifee's core library", () => {
    const [{ url }] = JSON.parse(getGradleProperty("android.extraMavenRepos"));

    expect(existsSync(getAndroidPath(`app/${url}/app/notifee/core`))).toBe(true);
  });

  it("applies google-services.json, which FCM tokens require", () => {
    expect(existsSync(getAndroidPath("app/google-services.json"))).toBe(true);
    expect(readAndroidFile("app/build.gradle")).toContain("com.google.gms.google-services");
  });

  it("requests no FCM token at launch", () => {
    expect(
      Manifest.getMainApplicationMetaDataValue(appManifest, "firebase_messaging_auto_init_enabled"),
    ).toBe("false");
  });

  it("has a monochrome launcher icon", () => {
    expect(readAndroidFile("app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml")).toContain(
      "<monochrome",
    );
  });

  it.each([
    ["values", "#F8F3EA"],
    ["values-night", "#11151C"],
  ])("sets the splash screen's color in %s", (directory, color) => {
    expect(readAndroidFile(`app/src/main/res/${directory}/colors.xml`)).toContain(
      `<color name="splashscreen_background">${color}</color>`,
    );
  });
});
