/** The purpose strings, entitlements, backup settings and alarm sound that the generated iOS project must have. */
import { readdir, readFile } from "node:fs/promises";
import configPlugins from "expo/config-plugins.js";
import { DATA_DIRECTORY_NAME, SOUND_FILE_NAME } from "./sourceConstants.js";

const { Entitlements, Paths } = configPlugins.IOSConfig;

const EXPECTED_PURPOSE_KEYS = [
  "NSLocationWhenInUseUsageDescription",
  // The app never requests motion data, but expo-location links CoreMotion, and App Store Connect rejects such a
  // binary without this key: https://github.com/expo/expo/issues/49319
  "NSMotionUsageDescription",
];
const EXPECTED_ENTITLEMENTS = ["com.apple.developer.usernotifications.time-sensitive"];

/** Returns each key of an XML property list, with its `text` if the value is a string or a boolean. */
async function readPlistEntries(filePath) {
  const matches = (await readFile(filePath, "utf8")).matchAll(
    /<key>(.+?)<\/key>\s*(?:<string>(.*?)<\/string>|<(true|false)\/>)?/g,
  );
  return [...matches].map(([, key, text, booleanText]) => ({ key, text: text ?? booleanText ?? "" }));
}

function listKeys(entries) {
  return entries.map(({ key }) => key);
}

function listTexts(entries, expectedKey) {
  return entries.filter(({ key }) => key === expectedKey).map(({ text }) => text);
}

/** Returns the directories of Documents that the app delegate excludes from backups. */
function listBackupExclusions(projectDirectory) {
  const { contents } = Paths.getAppDelegate(projectDirectory);
  const matches = contents.matchAll(/appendingPathComponent\("(.+?)".+?isExcludedFromBackup = true/gs);
  return [...matches].map(([, directoryName]) => directoryName);
}

/** Returns checks like those of `listAndroidChecks`. */
export async function listIosChecks(projectDirectory) {
  const infoEntries = await readPlistEntries(Paths.getInfoPlistPath(projectDirectory));
  const entitlementEntries = await readPlistEntries(Entitlements.getEntitlementsPath(projectDirectory));
  const purposeEntries = infoEntries.filter(({ key }) => key.includes("UsageDescription"));
  const resourceNames = await readdir(Paths.getSourceRoot(projectDirectory));
  return [
    { title: "iOS purpose strings", actual: listKeys(purposeEntries), expected: EXPECTED_PURPOSE_KEYS },
    {
      title: "No iOS purpose string has a library's default text",
      actual: listKeys(purposeEntries.filter(({ text }) => text.includes("$(PRODUCT_NAME)"))),
      expected: [],
    },
    {
      title: "No iOS background mode",
      actual: listKeys(infoEntries).filter((key) => key === "UIBackgroundModes"),
      expected: [],
    },
    { title: "iOS entitlements", actual: listKeys(entitlementEntries), expected: EXPECTED_ENTITLEMENTS },
    {
      title: "iOS scene life cycle, without which an Xcode 27 build does not launch",
      actual: listTexts(infoEntries, "UISceneDelegateClassName"),
      expected: ["EXExpoAppSceneDelegate"],
    },
    {
      title: "iOS backups include AsyncStorage",
      actual: listTexts(infoEntries, "RCTAsyncStorageExcludeFromBackup"),
      expected: ["false"],
    },
    {
      title: "iOS backups exclude the data directory",
      actual: listBackupExclusions(projectDirectory),
      expected: [DATA_DIRECTORY_NAME],
    },
    {
      title: "iOS alarm sound",
      actual: resourceNames.filter((name) => name.endsWith(".wav")),
      expected: [SOUND_FILE_NAME],
    },
  ];
}
