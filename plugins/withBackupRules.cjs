/**
 * Config plugin: excludes the data directory (schedules and maps) from Android's backup. Above 25 MB Android backs
 * up nothing, which would lose the rider's favorites.
 */
const { mkdir, writeFile } = require("node:fs/promises");
const path = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

// `path` is DATA_DIRECTORY_NAME of src/adapters/dataDirectory.js. The domain "file" is expo-file-system's
// documents directory.
const EXCLUSION = `<exclude domain="file" path="transit" />`;

const RULE_RESOURCES = [
  // Android 11 and earlier
  {
    attribute: "android:fullBackupContent",
    name: "backup_rules",
    xml: `<full-backup-content>${EXCLUSION}</full-backup-content>`,
  },
  // Android 12 and later. A device-to-device transfer has no 25 MB limit, so it includes the data directory.
  {
    attribute: "android:dataExtractionRules",
    name: "data_extraction_rules",
    xml: `<data-extraction-rules><cloud-backup>${EXCLUSION}</cloud-backup></data-extraction-rules>`,
  },
];

function addRuleAttributes(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  for (const { attribute, name } of RULE_RESOURCES) application.$[attribute] = `@xml/${name}`;
  return config;
}

async function writeRuleFiles(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, "app/src/main/res/xml");
  await mkdir(directory, { recursive: true });
  for (const { name, xml } of RULE_RESOURCES)
    await writeFile(path.join(directory, `${name}.xml`), `${xml}\n`);
  return config;
}

module.exports = function withBackupRules(config) {
  return withDangerousMod(withAndroidManifest(config, addRuleAttributes), ["android", writeRuleFiles]);
};
