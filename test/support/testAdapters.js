/** The adapters of one test: real SQLite, files and HTTP in a temporary directory, and fakes for the device. */
import { createNodeDatabase } from "../../dev/adapters/node/database.js";
import { createNodeDownloader } from "../../dev/adapters/node/downloader.js";
import { createNodeFileSystem } from "../../dev/adapters/node/fileSystem.js";
import { createNodeHttp } from "../../dev/adapters/node/http.js";
import { createFakeAppState } from "../../dev/fakes/appState.js";
import { createFakeClock } from "../../dev/fakes/clock.js";
import { createFakeConnectivity } from "../../dev/fakes/connectivity.js";
import { createFakeDocumentPicker } from "../../dev/fakes/documentPicker.js";
import { createFakeHaptics } from "../../dev/fakes/haptics.js";
import { createFakeKeepAwake } from "../../dev/fakes/keepAwake.js";
import { createFakeLinking } from "../../dev/fakes/linking.js";
import { createFakeLocalization } from "../../dev/fakes/localization.js";
import { createFakeLocation } from "../../dev/fakes/location.js";
import { createFakeNotifications } from "../../dev/fakes/notifications.js";
import { createFakeStorage } from "../../dev/fakes/storage.js";
import { createTemporaryDirectory } from "./temporaryDirectory.js";

/** Monday at 07:00 in Honolulu. */
export const DEFAULT_NOW_AT = Date.parse("2027-01-11T07:00:00-10:00");

export function createTestAdapters(overrides = {}) {
  const rootDirectory = createTemporaryDirectory();
  const clock = overrides.clock ?? createFakeClock(DEFAULT_NOW_AT);

  return {
    database: createNodeDatabase(rootDirectory),
    fileSystem: createNodeFileSystem(rootDirectory),
    downloader: createNodeDownloader(rootDirectory),
    http: createNodeHttp(),
    storage: createFakeStorage(),
    clock,
    connectivity: createFakeConnectivity(),
    appState: createFakeAppState(),
    keepAwake: createFakeKeepAwake(),
    localization: createFakeLocalization(),
    linking: createFakeLinking(),
    haptics: createFakeHaptics(),
    location: createFakeLocation(),
    notifications: createFakeNotifications(clock),
    places: { searchUrl: "", apiKey: "" },
    documentPicker: createFakeDocumentPicker(),
    application: { platform: "ios", version: "1.0.0" },
    catalog: [],
    views: {},
    ...overrides,
  };
}

/** Returns the sorted paths of all files under `directoryPath`, by default the whole data directory. */
export async function listFilePaths(fileSystem, directoryPath = "") {
  const filePaths = [];
  for (const name of await fileSystem.listNames(directoryPath)) {
    const path = directoryPath === "" ? name : `${directoryPath}/${name}`;
    const isFile = (await fileSystem.getFileSize(path)) !== null;
    filePaths.push(...(isFile ? [path] : await listFilePaths(fileSystem, path)));
  }
  return filePaths.sort();
}
