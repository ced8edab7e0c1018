import path from "node:path";

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
  XML,
} from "expo/config-plugins";

/** AsyncStorage's default of 6 MB would fill with a few years of journal entries. */
const DATABASE_SIZE_MB = 512;

// Only AsyncStorage's database is backed up. The secure store and the gate's native state are
// valid on one device.
const backupRules = {
  include: ["RKStorage", "RKStorage-wal"].map((fileName) => ({
    $: { domain: "database", path: fileName },
  })),
};

const backupResources = {
  // Android 11 and earlier.
  backup_rules: { "full-backup-content": backupRules },
  data_extraction_rules: {
    "data-extraction-rules": { "cloud-backup": backupRules, "device-transfer": backupRules },
  },
};

const withDatabaseSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(DATABASE_SIZE_MB),
    );
    return modConfig;
  });

const withBackupResources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      for (const [name, xml] of Object.entries(backupResources)) {
        await XML.writeXMLAsync({ path: path.join(resourceDirectory, "xml", `${name}.xml`), xml });
      }
      return modConfig;
    },
  ]);

const withBackupAttributes: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:fullBackupContent"] = "@xml/backup_rules";
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    // By default Android skips an app with a foreground service, and the gate's is always running.
    application.$["android:backupInForeground"] = "true";
    return modConfig;
  });

const withAndroidStorage: ConfigPlugin = (config) =>
  withPlugins(config, [withDatabaseSize, withBackupResources, withBackupAttributes]);

export default withAndroidStorage;
