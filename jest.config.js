/** Two Jest projects: `logic` runs everything below the hooks under plain Node, and `screens` renders React Native. */

// No feed uses this zone, so a result that depends on the device's time zone fails. Workers inherit the variable.
process.env.TZ = "Asia/Kathmandu";

const SCREEN_TEST_DIRECTORIES = ["acceptance", "screens", "adapters"].map(
  (name) => `<rootDir>/test/${name}/`,
);

// Name prefixes of the packages that Babel must transform, because they ship no CommonJS build.
const ES_MODULE_PACKAGES = [
  "@exodus/bytes",
  "dom-serializer",
  "domelementtype",
  "domhandler",
  "domutils",
  "entities",
  "geokdbush",
  "htmlparser2",
  "kdbush",
  "pbf",
  "tinyqueue",
  "uuid",
];
const REACT_NATIVE_PACKAGES = [
  "@expo",
  "@gorhom",
  "@react-native",
  "@shopify/flash-list",
  "expo",
  "react-freeze",
  "react-native",
  "standard-navigation",
];

function buildIgnorePattern(packageNames) {
  return `/node_modules/(?!${packageNames.join("|")})`;
}

export default {
  testTimeout: 120_000,
  // V8 frees the modules of finished test files late. A worker would reach 1.7 GB, and Jest allows 500 ms for its exit.
  workerIdleMemoryLimit: "600MB",
  projects: [
    {
      displayName: "logic",
      testEnvironment: "node",
      testMatch: ["<rootDir>/test/**/*.test.js"],
      testPathIgnorePatterns: SCREEN_TEST_DIRECTORIES,
      transformIgnorePatterns: [buildIgnorePattern(ES_MODULE_PACKAGES)],
      setupFilesAfterEnv: ["<rootDir>/test/support/setup/cleanup.js"],
    },
    {
      displayName: "screens",
      preset: "jest-expo",
      testMatch: SCREEN_TEST_DIRECTORIES.map((directory) => `${directory}**/*.test.js`),
      resolver: "<rootDir>/test/support/setup/resolver.cjs",
      transformIgnorePatterns: [buildIgnorePattern([...ES_MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES])],
      setupFiles: ["react-native-gesture-handler/jestSetup.js"],
      // afterEach hooks run in this order: unmount, release resources, check the console.
      setupFilesAfterEnv: ["nativeMocks", "rendering", "cleanup", "consoleFailures"].map(
        (name) => `<rootDir>/test/support/setup/${name}.js`,
      ),
    },
  ],
};
