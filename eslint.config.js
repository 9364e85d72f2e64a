/** Lint rules for all code, including the import boundaries that docs/architecture.md describes. */
import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

// A directory imports from its own layer and from later layers.
const LAYERS = [
  ["app"],
  ["components"],
  ["hooks"],
  ["theme"],
  ["services"],
  ["store", "i18n"],
  ["db", "routing", "gtfs", "maps", "advisories"],
  ["schedule"],
  ["config", "utils"],
];
const REACT_DIRECTORIES = ["app", "components", "hooks", "theme"];

// The globals that React Native and Expo add to the language's own.
const PHONE_GLOBALS = Object.fromEntries(
  [
    "AbortController",
    "TextDecoder",
    "TextEncoder",
    "URL",
    "URLSearchParams",
    "atob",
    "btoa",
    "cancelAnimationFrame",
    "clearInterval",
    "clearTimeout",
    "console",
    "performance",
    "process",
    "queueMicrotask",
    "requestAnimationFrame",
    "require",
    "setInterval",
    "setTimeout",
    "structuredClone",
  ].map((name) => [name, "readonly"]),
);

/** Returns the pattern of a relative import from one of `directoryNames`, at the root or inside src/. */
function buildDirectoryRegex(directoryNames) {
  return `^(\\.{1,2}/)+(src/)?(${directoryNames.join("|")})/`;
}

const TOOLING_IMPORTS = {
  regex: `${buildDirectoryRegex(["dev", "test", "scripts"])}|^alanui-dev|^node:`,
  message: "Production code must not import dev/, test/, scripts/ or a Node module.",
};
const ADAPTER_IMPORTS = {
  regex: buildDirectoryRegex(["adapters"]),
  message: "Only the entry points import src/adapters/. Use the adapters that createApp receives.",
};
const REACT_IMPORTS = {
  regex: "^(react|expo)($|[-/])|^@(react-native|expo|gorhom|shopify|tanstack/react)",
  message: "This directory runs under Node and must not import React, React Native or Expo.",
};

function restrictImports(files, patterns) {
  return { files, rules: { "no-restricted-imports": ["error", { patterns }] } };
}

function buildLayerBoundary(directoryName, layerIndex) {
  const patterns = [TOOLING_IMPORTS, ADAPTER_IMPORTS];
  const earlierNames = LAYERS.slice(0, layerIndex).flat();
  if (earlierNames.length > 0) {
    patterns.push({
      regex: buildDirectoryRegex(earlierNames),
      message: `${directoryName} must not import an earlier layer: ${earlierNames.join(", ")}.`,
    });
  }
  if (!REACT_DIRECTORIES.includes(directoryName)) {
    patterns.push(REACT_IMPORTS);
  }
  return restrictImports([directoryName === "app" ? "app/**" : `src/${directoryName}/**`], patterns);
}

export default defineConfig([
  globalIgnores(["**/.expo/", "**/dist/", "{,dev/}{android,ios}/", "coverage/", "output/"]),
  js.configs.recommended,
  reactHooks.configs.flat.recommended,
  {
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    rules: {
      eqeqeq: ["error", "always", { null: "ignore" }],
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "no-var": "error",
      "prefer-const": "error",
    },
  },

  { files: ["index.js", "app/**", "src/**", "dev/**"], languageOptions: { globals: PHONE_GLOBALS } },
  {
    files: ["*.config.{js,cjs}", "dev/**", "plugins/**", "scripts/**", "test/**"],
    ignores: ["dev/index.js", "dev/browser/**", "dev/fakes/**"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["dev/browser/**", "scripts/screenshots/**", "src/mapRenderer/**"],
    languageOptions: { globals: globals.browser },
  },
  { files: ["test/**"], languageOptions: { globals: globals.jest } },

  restrictImports(["src/**"], [TOOLING_IMPORTS, ADAPTER_IMPORTS]),
  restrictImports(["index.js", "src/adapters/**"], [TOOLING_IMPORTS]),
  LAYERS.flatMap((names, layerIndex) => names.map((name) => buildLayerBoundary(name, layerIndex))),
]);
