import path from "node:path";

import { XML } from "expo/config-plugins";

import { listRepositoryFiles, readRepositoryFile } from "test/native/repositoryFiles";

const MAIN_DIRECTORY = "modules/gate-guard/android/src/main";

const filePaths = listRepositoryFiles(MAIN_DIRECTORY);
const sourceText = filePaths.map((filePath) => readRepositoryFile(filePath)).join("\n");

function createElement(name: string, attributes = {}) {
  return { $: { "android:name": name, ...attributes } };
}

function findResources(pattern: RegExp) {
  return [...sourceText.matchAll(pattern)].map((match) => match.slice(1).join("/"));
}

async function readManifest() {
  const xml = await XML.readXMLAsync({ path: path.join(MAIN_DIRECTORY, "AndroidManifest.xml") });
  return xml.manifest;
}

describe("the gate's Android manifest", () => {
  it("requests exactly the permissions of the enforcement", async () => {
    expect(await readManifest()).toMatchObject({
      "uses-permission": [
        "FOREGROUND_SERVICE",
        "FOREGROUND_SERVICE_SPECIAL_USE",
        "PACKAGE_USAGE_STATS",
        "POST_NOTIFICATIONS",
        "RECEIVE_BOOT_COMPLETED",
        "SYSTEM_ALERT_WINDOW",
      ].map((name) => createElement(`android.permission.${name}`)),
    });
  });

  it("declares a private specialUse service with its subtype", async () => {
    const expectedService = {
      ...createElement("app.doorpost.gateguard.GateService", {
        "android:exported": "false",
        "android:foregroundServiceType": "specialUse",
      }),
      property: [createElement("android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE")],
    };

    expect(await readManifest()).toMatchObject({ application: [{ service: [expectedService] }] });
  });

  it("declares a private receiver for boot and update", async () => {
    const actions = ["BOOT_COMPLETED", "MY_PACKAGE_REPLACED"];
    const expectedReceiver = {
      ...createElement("app.doorpost.gateguard.RestartReceiver", { "android:exported": "false" }),
      "intent-filter": [
        { action: actions.map((name) => createElement(`android.intent.action.${name}`)) },
      ],
    };

    expect(await readManifest()).toMatchObject({ application: [{ receiver: [expectedReceiver] }] });
  });

  it("makes launchable apps, launchers and Settings visible", async () => {
    const mainIntents = ["LAUNCHER", "HOME"].map((name) => ({
      action: [createElement("android.intent.action.MAIN")],
      category: [createElement(`android.intent.category.${name}`)],
    }));
    const settingsIntent = { action: [createElement("android.settings.SETTINGS")] };

    expect(await readManifest()).toMatchObject({
      queries: [{ intent: [...mainIntents, settingsIntent] }],
    });
  });
});

describe("the gate's Android resources", () => {
  const resourcePaths = filePaths.filter((filePath) => filePath.includes("/res/"));

  it.each(resourcePaths)("parses %s", async (filePath) => {
    expect(Object.keys(await XML.readXMLAsync({ path: filePath }))).toHaveLength(1);
  });

  it("defines every resource that Kotlin or XML references", () => {
    const definedResources = new Set([
      ...resourcePaths.map((filePath) => filePath.replaceAll(/^.*\/res\/|\.xml$/g, "")),
      ...findResources(/@\+(id)\/(\w+)/g),
      ...findResources(/<(color|style) name="(\w+)"/g),
    ]);
    const referencedResources = [
      ...findResources(/(?<!android\.)\bR\.(\w+)\.(\w+)/g),
      ...findResources(/"@(\w+)\/(\w+)"/g),
    ];

    expect(referencedResources).toContain("drawable/ic_doorpost_notification");
    expect(referencedResources.filter((name) => !definedResources.has(name))).toEqual([]);
  });
});
