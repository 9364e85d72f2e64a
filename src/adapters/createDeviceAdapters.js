/** Everything through which the released app touches the device and the network. */
import { File } from "expo-file-system";
import { Platform } from "react-native";
import { WebView } from "react-native-webview";
import { TRANSIT_SYSTEMS } from "../config/transitSystems.js";
import { createDeviceApplication } from "./application.js";
import { createDeviceAppState } from "./appState.js";
import { createDeviceClock } from "./clock.js";
import { createDeviceConnectivity } from "./connectivity.js";
import { createDeviceDatabase } from "./database.js";
import { createDeviceDocumentPicker } from "./documentPicker.js";
import { createDeviceDownloader } from "./downloader.js";
import { createDeviceFileSystem } from "./fileSystem.js";
import { createDeviceHaptics } from "./haptics.js";
import { createDeviceHttp } from "./http.js";
import { createDeviceKeepAwake } from "./keepAwake.js";
import { createDeviceLinking } from "./linking.js";
import { createDeviceLocalization } from "./localization.js";
import { createDeviceLocation } from "./location.js";
import { createDeviceNotifications } from "./notifications.js";
import { createDevicePlaces } from "./places.js";
import { createDeviceStorage } from "./storage.js";
import { AndroidDateTimePicker } from "./views/AndroidDateTimePicker.js";
import { IosDateTimePicker } from "./views/IosDateTimePicker.js";
import { createMapRendererView } from "./views/MapRenderer.js";
import { isStreetMapAvailable, StreetMap } from "./views/StreetMap.js";

export function createDeviceAdapters() {
  return {
    database: createDeviceDatabase(),
    fileSystem: createDeviceFileSystem(),
    downloader: createDeviceDownloader(),
    http: createDeviceHttp(),
    storage: createDeviceStorage(),
    clock: createDeviceClock(),
    connectivity: createDeviceConnectivity(),
    appState: createDeviceAppState(),
    keepAwake: createDeviceKeepAwake(),
    localization: createDeviceLocalization(),
    linking: createDeviceLinking(),
    haptics: createDeviceHaptics(),
    location: createDeviceLocation(),
    notifications: createDeviceNotifications(),
    places: createDevicePlaces(),
    documentPicker: createDeviceDocumentPicker(),
    application: createDeviceApplication(),
    catalog: TRANSIT_SYSTEMS,
    views: {
      DateTimePicker: Platform.OS === "android" ? AndroidDateTimePicker : IosDateTimePicker,
      MapRenderer: createMapRendererView({ WebView, readText: (uri) => new File(uri).text() }),
      StreetMap: isStreetMapAvailable() ? StreetMap : null,
      WebView,
    },
  };
}
