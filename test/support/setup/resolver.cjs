/**
 * The module resolver of the screens project. Like Metro, it prefers a package's "react-native" entry to "main". The
 * worklets plugin needs those sources: in a CommonJS build it misses gesture callbacks and captures whole modules.
 */
const resolveModule = require("react-native-worklets/jest/resolver.js");

function selectReactNativeEntry(manifest) {
  const entry = manifest["react-native"];
  return typeof entry === "string" ? { ...manifest, main: entry } : manifest;
}

module.exports = (request, options) =>
  resolveModule(request, { ...options, packageFilter: selectReactNativeEntry });
