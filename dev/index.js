/** Dev entry: the app with the stand-in server's catalog and places and, in a browser, fakes for the native-only parts. */
import "react-native-get-random-values";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { createApp } from "../src/createApp.js";
import { createDevCatalog } from "./catalog.js";
import { createFakePlaces } from "./fakes/places.js";

function createPlatformAdapters() {
  // require keeps the other platform's modules from loading.
  if (Platform.OS === "web") {
    return require("./browser/index.js").createBrowserAdapters();
  } else {
    return require("../src/adapters/createDeviceAdapters.js").createDeviceAdapters();
  }
}

/** Reads the variables that start.js sets. The stand-in server runs on the host that serves the bundle. */
function readServerConfig() {
  const bundleHost = Platform.OS === "web" ? globalThis.location.host : Constants.expoConfig.hostUri;
  const { hostname } = new URL(`http://${bundleHost}`);
  return {
    serverUrl: `http://${hostname}:${process.env.EXPO_PUBLIC_SERVER_PORT}`,
    isSampleFeed: process.env.EXPO_PUBLIC_IS_SAMPLE_FEED === "true",
  };
}

// The screenshot run injects serverConfig, so that one export works with any port and feed.
const serverConfig = globalThis.serverConfig ?? readServerConfig();
// The object is extended in place, because the browser preview exposes it to scenarios.
const adapters = Object.assign(createPlatformAdapters(), {
  catalog: createDevCatalog(serverConfig),
  places: createFakePlaces(serverConfig.serverUrl),
});

registerRootComponent(createApp(adapters));
