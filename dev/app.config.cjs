/** Derives the dev entry's Expo configuration from the production one. */
const path = require("node:path");
const { getConfig } = require("expo/config");

/** Expo resolves a relative path against the project root, which is one level deeper here. */
function rebaseRelativePath(key, value) {
  return typeof value === "string" && value.startsWith("./") ? `.${value}` : value;
}

// With skipPlugins, getConfig would omit the plugin list.
const { _internal, mods, ...productionConfig } = getConfig(path.dirname(__dirname)).exp;

module.exports = {
  ...JSON.parse(JSON.stringify(productionConfig), rebaseRelativePath),
  platforms: ["ios", "android", "web"],
  web: { output: "single" },
};
