/** Metro configuration of the dev entry, whose project root is dev/. */
const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const appConfig = require("./app.config.cjs");

const config = getDefaultConfig(__dirname);
// app/, src/ and assets/ are outside the project root.
config.watchFolders = [path.dirname(__dirname)];
// In a browser, expo-sqlite loads SQLite as WebAssembly.
config.resolver.assetExts.push("wasm");
// A web build inlines appConfig into expo-constants, and all checkouts share one transform cache.
config.cacheVersion = JSON.stringify(appConfig);

module.exports = config;
