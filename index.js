/** The production entry: the app over the device's APIs and the agencies' URLs. */
// uuid needs crypto.getRandomValues, which Hermes lacks, so the polyfill is the first import.
import "react-native-get-random-values";
import { registerRootComponent } from "expo";
import { createDeviceAdapters } from "./src/adapters/createDeviceAdapters.js";
import { createApp } from "./src/createApp.js";

registerRootComponent(createApp(createDeviceAdapters()));
