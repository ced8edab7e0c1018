import { writeFileSync } from "node:fs";

import { PBXFileSystemSynchronizedRootGroup, PBXNativeTarget, XcodeProject } from "@bacons/xcode";
import { build } from "@bacons/xcode/json";
import { type ConfigPlugin, IOSConfig, withFinalizedMod, withPlugins } from "expo/config-plugins";

/** Relative to the generated ios directory. The GateGuard pod compiles the same files. */
const SHARED_SOURCE_PATH = "../modules/gate-guard/ios/Shared";

function configureExtensions(projectPath: string, appGroup: string): void {
  const project = XcodeProject.open(projectPath);
  const sharedGroup = PBXFileSystemSynchronizedRootGroup.create(project, {
    path: SHARED_SOURCE_PATH,
    sourceTree: "SOURCE_ROOT",
    explicitFileTypes: {},
    explicitFolders: [],
  });
  project.rootObject.props.mainGroup.props.children.push(sharedGroup);
  for (const target of project.rootObject.props.targets) {
    if (
      PBXNativeTarget.is(target) &&
      target.props.productType === "com.apple.product-type.app-extension"
    ) {
      const groups = target.props.fileSystemSynchronizedGroups ?? [];
      target.props.fileSystemSynchronizedGroups = [...groups, sharedGroup];
      // Each extension's Info.plist expands this setting into GateAppGroup.
      for (const { props } of target.props.buildConfigurationList.props.buildConfigurations) {
        Object.assign(props.buildSettings, { GATE_APP_GROUP: appGroup });
      }
    }
  }
  writeFileSync(projectPath, build(project.toJSON()));
}

/** Adds the extensions in targets/, and gives them and the app the same App Group and sources. */
const withGateExtensions: ConfigPlugin<{ appGroup: string }> = (config, { appGroup }) => {
  config.ios = {
    ...config.ios,
    infoPlist: { ...config.ios?.infoPlist, GateAppGroup: appGroup },
    entitlements: {
      ...config.ios?.entitlements,
      "com.apple.developer.family-controls": true,
      "com.apple.security.application-groups": [appGroup],
    },
  };
  // The targets do not exist yet when a withXcodeProject mod runs; a finalized mod runs last.
  return withFinalizedMod(withPlugins(config, ["@bacons/apple-targets"]), [
    "ios",
    (modConfig) => {
      const projectPath = IOSConfig.Paths.getPBXProjectPath(modConfig.modRequest.projectRoot);
      configureExtensions(projectPath, appGroup);
      return modConfig;
    },
  ]);
};

export default withGateExtensions;
