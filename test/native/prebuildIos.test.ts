import { readdirSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";

import { XcodeProject } from "@bacons/xcode";
import plist from "@expo/plist";

import { PREBUILD_TIMEOUT_MS, prebuildProjectCopy } from "test/native/prebuild";
import { PRODUCTION_ENVIRONMENT } from "test/native/productionEnvironment";
import { REPOSITORY_ROOT } from "test/native/repositoryFiles";

const APP_ID = "org.example.gate";
const APP_GROUP = "group.org.example.shared";
const GATE_ENTITLEMENTS = {
  "com.apple.developer.family-controls": true,
  "com.apple.security.application-groups": [APP_GROUP],
};

const EXTENSIONS = [
  {
    name: "GateShieldConfiguration",
    directory: "shield-configuration",
    extensionPoint: "com.apple.ManagedSettingsUI.shield-configuration-service",
    superclass: "ShieldConfigurationDataSource",
  },
  {
    name: "GateShieldAction",
    directory: "shield-action",
    extensionPoint: "com.apple.ManagedSettings.shield-action-service",
    superclass: "ShieldActionDelegate",
  },
  {
    name: "GateActivityMonitor",
    directory: "activity-monitor",
    extensionPoint: "com.apple.deviceactivity.monitor-extension",
    superclass: "DeviceActivityMonitor",
  },
];

let projectRoot;
let xcodeProject;

const readIosFile = (filePath) => readFileSync(path.join(projectRoot, "ios", filePath), "utf8");
const readPlist = (filePath) => plist.parse(readIosFile(filePath));
const getTarget = (name) =>
  xcodeProject.rootObject.props.targets.find((target) => target.props.name === name);
const listBuildSettings = (name) =>
  getTarget(name).props.buildConfigurationList.props.buildConfigurations.map(
    ({ props }) => props.buildSettings,
  );

beforeAll(() => {
  projectRoot = prebuildProjectCopy("ios", { ...PRODUCTION_ENVIRONMENT, APP_ID, APP_GROUP });
  xcodeProject = XcodeProject.open(
    path.join(projectRoot, "ios/Doorpost.xcodeproj/project.pbxproj"),
  );
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectRoot, { recursive: true }));

describe("the generated iOS app", () => {
  it("has the entitlements for the gate, sign-in and push", () => {
    expect(readPlist("Doorpost/Doorpost.entitlements")).toMatchObject({
      ...GATE_ENTITLEMENTS,
      "aps-environment": expect.any(String),
      "com.apple.developer.applesignin": ["Default"],
      "com.apple.developer.associated-domains": ["applinks:auth.example.com"],
    });
  });

  it.each([
    ["GateAppGroup", APP_GROUP],
    ["RCTAsyncStorageExcludeFromBackup", false],
    ["NSFaceIDUsageDescription", expect.stringContaining("journal")],
    ["UIBackgroundModes", expect.arrayContaining(["processing"])],
  ])("sets %s in Info.plist", (key, expectedValue) => {
    expect(readPlist("Doorpost/Info.plist")[key]).toEqual(expectedValue);
  });

  it("adopts the scene life cycle that the iOS 27 SDK requires", () => {
    const { UISceneConfigurations } = readPlist("Doorpost/Info.plist").UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: "EXExpoAppSceneDelegate" },
    ]);
    expect(readIosFile("Doorpost/AppDelegate.swift")).toContain("ExpoReactNativeFactoryProvider");
  });

  it("registers its own URL scheme and Google's", () => {
    const { CFBundleURLTypes } = readPlist("Doorpost/Info.plist");

    expect(CFBundleURLTypes.flatMap((urlType) => urlType.CFBundleURLSchemes)).toEqual(
      expect.arrayContaining(["doorpost", "com.googleusercontent.apps.1-ios"]),
    );
  });

  it("has a privacy manifest with API reasons and no tracking", () => {
    expect(readPlist("Doorpost/PrivacyInfo.xcprivacy")).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: expect.arrayContaining([
        {
          NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryUserDefaults",
          NSPrivacyAccessedAPITypeReasons: ["CA92.1"],
        },
      ]),
    });
  });

  it("embeds the three extensions", () => {
    const embeddedPaths = getTarget("Doorpost")
      .props.buildPhases.filter((phase) => phase.props.isa === "PBXCopyFilesBuildPhase")
      .flatMap((phase) => phase.props.files.map((file) => file.props.fileRef.props.path));

    expect(embeddedPaths.sort()).toEqual(EXTENSIONS.map(({ name }) => `${name}.appex`).sort());
  });

  it("generates no file in targets/", () => {
    const listTargetFiles = (root) => readdirSync(path.join(root, "targets"), { recursive: true });

    expect(listTargetFiles(projectRoot).sort()).toEqual(listTargetFiles(REPOSITORY_ROOT).sort());
  });
});

describe.each(EXTENSIONS)("the $name extension", (extension) => {
  const { name, directory, extensionPoint, superclass } = extension;
  const readInfoPlist = () => readPlist(listBuildSettings(name)[0].INFOPLIST_FILE);

  it("has the app's team, identifier prefix and deployment target", () => {
    const expectedSettings = {
      DEVELOPMENT_TEAM: PRODUCTION_ENVIRONMENT.APPLE_TEAM_ID,
      IPHONEOS_DEPLOYMENT_TARGET: listBuildSettings("Doorpost")[0].IPHONEOS_DEPLOYMENT_TARGET,
      PRODUCT_BUNDLE_IDENTIFIER: expect.stringContaining(`${APP_ID}.`),
    };

    expect(listBuildSettings(name)).toMatchObject([expectedSettings, expectedSettings]);
  });

  it("has the gate's entitlements and no other", () => {
    expect(readPlist(listBuildSettings(name)[0].CODE_SIGN_ENTITLEMENTS)).toEqual(GATE_ENTITLEMENTS);
  });

  it("receives the App Group through Info.plist", () => {
    expect(readInfoPlist().GateAppGroup).toBe("$(GATE_APP_GROUP)");
    expect(listBuildSettings(name).map((settings) => settings.GATE_APP_GROUP)).toEqual([
      APP_GROUP,
      APP_GROUP,
    ]);
  });

  it("declares the principal class that its extension point requires", () => {
    const { NSExtensionPointIdentifier, NSExtensionPrincipalClass } = readInfoPlist().NSExtension;
    const className = NSExtensionPrincipalClass.replace("$(PRODUCT_MODULE_NAME).", "");

    expect(NSExtensionPointIdentifier).toBe(extensionPoint);
    expect(readIosFile(`../targets/${directory}/${className}.swift`)).toContain(
      `class ${className}: ${superclass} {`,
    );
  });

  it("compiles its own directory and the module's shared sources", () => {
    const [ownGroup, sharedGroup] = getTarget(name).props.fileSystemSynchronizedGroups;

    expect(ownGroup.props.path).toBe(directory);
    expect(sharedGroup.props.sourceTree).toBe("SOURCE_ROOT");
    expect(readIosFile(`${sharedGroup.props.path}/GateStore.swift`)).toContain("enum GateStore");
  });
});
