/**
 * Config plugin: excludes the data directory (schedules and maps, which can be downloaded again) from iOS backups.
 * expo-file-system cannot set this attribute, so the app delegate sets it at each launch.
 */
const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

// "transit" is DATA_DIRECTORY_NAME of src/adapters/dataDirectory.js.
const SWIFT_STATEMENTS = `    var dataDirectory = URL.documentsDirectory.appendingPathComponent("transit", isDirectory: true)
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: dataDirectory, withIntermediateDirectories: true)
    try? dataDirectory.setResourceValues(resourceValues)`;

module.exports = function withIosBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: SWIFT_STATEMENTS,
      tag: "backup-exclusion",
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: "//",
    }).contents;
    return modConfig;
  });
};
