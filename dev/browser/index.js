/** The adapters of the browser preview. All state is in memory, so a reload is a first run. */
import { router } from "expo-router";
import { createDeviceApplication } from "../../src/adapters/application.js";
import { createDeviceHttp } from "../../src/adapters/http.js";
import { createDeviceLocalization } from "../../src/adapters/localization.js";
import { createMapRendererView } from "../../src/adapters/views/MapRenderer.js";
import { createFakeDocumentPicker } from "../fakes/documentPicker.js";
import { createFakeHaptics } from "../fakes/haptics.js";
import { createFakeKeepAwake } from "../fakes/keepAwake.js";
import { createFakeLinking } from "../fakes/linking.js";
import { createFakeNotifications } from "../fakes/notifications.js";
import { createFakeStorage } from "../fakes/storage.js";
import { createAdjustableClock } from "./clock.js";
import { createMemoryDatabase } from "./database.js";
import { DateTimePicker } from "./DateTimePicker.js";
import { createBrowserAppState, createBrowserConnectivity, createBrowserLocation } from "./deviceState.js";
import { createFetchDownloader } from "./downloader.js";
import { createMemoryFileSystem } from "./fileSystem.js";
import { keepHiddenScreenLayout } from "./hiddenScreens.js";
import { installTextScaling } from "./textScaling.js";
import { WebView } from "./WebView.js";

export function createBrowserAdapters() {
  // The screenshot run injects deviceConfig.
  const { fontScale = 1, startAt } = globalThis.deviceConfig ?? {};
  if (fontScale !== 1) installTextScaling(fontScale);
  keepHiddenScreenLayout();
  const clock = createAdjustableClock(startAt);
  const fileSystem = createMemoryFileSystem();
  const adapters = {
    application: { ...createDeviceApplication(), platform: "ios" },
    appState: createBrowserAppState(),
    clock,
    connectivity: createBrowserConnectivity(),
    database: createMemoryDatabase(fileSystem),
    documentPicker: createFakeDocumentPicker(),
    downloader: createFetchDownloader(fileSystem),
    fileSystem,
    haptics: createFakeHaptics(),
    http: createDeviceHttp(),
    keepAwake: createFakeKeepAwake(),
    linking: createFakeLinking(),
    localization: createDeviceLocalization(),
    location: createBrowserLocation(),
    notifications: createFakeNotifications(clock),
    storage: createFakeStorage(),
    views: {
      DateTimePicker,
      MapRenderer: createMapRendererView({ WebView, readText: async (uri) => (await fetch(uri)).text() }),
      StreetMap: null,
      WebView,
    },
  };
  // Screenshot scenarios and the browser console navigate and control the fakes through this object.
  globalThis.preview = { adapters, router };
  return adapters;
}
