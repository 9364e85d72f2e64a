/** The permissions, backup rules and alarm sound that the generated Android project must have. */
import { execFileSync } from "node:child_process";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import configPlugins from "expo/config-plugins.js";
import { PROJECT_DIRECTORY } from "../../dev/expoCli.js";
import { PERMISSIONS_BY_MAVEN_ARTIFACT } from "./mavenPermissions.js";
import { DATA_DIRECTORY_NAME, SOUND_FILE_NAME } from "./sourceConstants.js";

const EXPECTED_PERMISSIONS = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "ACCESS_NETWORK_STATE",
  "INTERNET",
  "POST_NOTIFICATIONS",
  "RECEIVE_BOOT_COMPLETED", // restores the alarm after a reboot
  "SCHEDULE_EXACT_ALARM",
  "VIBRATE",
].map((name) => `android.permission.${name}`);

function readXml(filePath) {
  return configPlugins.XML.parseXMLAsync(readFileSync(filePath, "utf8"));
}

function runAutolinking(command) {
  const args = ["--no", "--", "expo-modules-autolinking", command, "--platform", "android", "--json"];
  return JSON.parse(execFileSync("npx", args, { cwd: PROJECT_DIRECTORY }));
}

/** Returns the Gradle project directory of each Expo module and React Native library that a build links. */
function listLibraryDirectories() {
  const expoProjects = runAutolinking("resolve").modules.flatMap(({ projects }) => projects);
  const libraries = Object.values(runAutolinking("react-native-config").dependencies);
  return [...expoProjects, ...libraries.map(({ platforms }) => platforms.android)].map(
    ({ sourceDir }) => sourceDir,
  );
}

function listExistingPaths(directories, relativePaths) {
  return directories
    .flatMap((directory) => relativePaths.map((relativePath) => path.join(directory, relativePath)))
    .filter(existsSync);
}

function listPermissions({ manifest }, { isRemoved }) {
  return [...(manifest["uses-permission"] ?? []), ...(manifest["uses-permission-sdk-23"] ?? [])]
    .filter(({ $: attributes }) => (attributes["tools:node"] === "remove") === isRemoved)
    .map(({ $: attributes }) => attributes["android:name"]);
}

function listMavenPermissions(libraryDirectories) {
  const buildScripts = listExistingPaths(libraryDirectories, ["build.gradle", "build.gradle.kts"]).map(
    (filePath) => readFileSync(filePath, "utf8"),
  );
  return Object.entries(PERMISSIONS_BY_MAVEN_ARTIFACT)
    .filter(([artifact]) => buildScripts.some((buildScript) => buildScript.includes(artifact)))
    .flatMap(([, permissions]) => permissions);
}

/** Returns the permissions of a release build: the app's and its libraries', less those that the app removes. */
async function listMergedPermissions(appManifest) {
  const libraryDirectories = listLibraryDirectories();
  const manifestPaths = listExistingPaths(libraryDirectories, [
    "src/main/AndroidManifest.xml",
    "src/main/AndroidManifestNew.xml",
    "src/release/AndroidManifest.xml",
  ]);
  const manifests = [appManifest, ...(await Promise.all(manifestPaths.map(readXml)))];
  const removedPermissions = listPermissions(appManifest, { isRemoved: true });
  return [
    ...manifests.flatMap((manifest) => listPermissions(manifest, { isRemoved: false })),
    ...listMavenPermissions(libraryDirectories),
  ].filter((permission) => !removedPermissions.includes(permission));
}

function formatBackupRules(element = {}) {
  return Object.entries(element).flatMap(([tagName, rules]) =>
    rules.map(({ $: attributes }) => `${tagName} ${attributes.domain}:${attributes.path}`),
  );
}

/** Returns `[{ title, actual, expected }]`. A check passes if its two lists have the same values. */
export async function listAndroidChecks(projectDirectory) {
  const mainDirectory = path.join(projectDirectory, "android/app/src/main");
  const appManifest = await readXml(path.join(mainDirectory, "AndroidManifest.xml"));
  const applicationAttributes = appManifest.manifest.application[0].$;

  function readRuleResource(attribute) {
    const reference = applicationAttributes[attribute];
    return reference ? readXml(path.join(mainDirectory, "res", `${reference.replace("@", "")}.xml`)) : {};
  }

  const backupContent = (await readRuleResource("android:fullBackupContent"))["full-backup-content"];
  const extractionRules = (await readRuleResource("android:dataExtractionRules"))["data-extraction-rules"];
  const expectedRules = [`exclude file:${DATA_DIRECTORY_NAME}`];
  return [
    {
      title: "Android permissions",
      actual: await listMergedPermissions(appManifest),
      expected: EXPECTED_PERMISSIONS,
    },
    {
      title: "android:allowBackup",
      actual: [applicationAttributes["android:allowBackup"]],
      expected: ["true"],
    },
    {
      title: "Backup rules up to Android 11",
      actual: formatBackupRules(backupContent),
      expected: expectedRules,
    },
    {
      title: "Backup rules from Android 12",
      actual: formatBackupRules(extractionRules?.["cloud-backup"]?.[0]),
      expected: expectedRules,
    },
    {
      title: "Android alarm sound",
      actual: readdirSync(path.join(mainDirectory, "res/raw")),
      expected: [SOUND_FILE_NAME],
    },
  ];
}
