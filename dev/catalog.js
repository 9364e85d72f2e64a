/** Points the production catalog at the stand-in server. */
import { TRANSIT_SYSTEMS } from "../src/config/transitSystems.js";
import { PATHS } from "./server/paths.js";

const ADVISORY_PATHS = {
  "thebus-disruptions": PATHS.disruptions,
  "thebus-rider-alerts": PATHS.riderAlerts,
  "gtfs-realtime": PATHS.realtimeAlerts,
};

function redirectSystem(system, serverUrl) {
  return {
    ...system,
    feedUrl: serverUrl + PATHS.feed,
    websiteUrl: `${serverUrl}/`,
    advisorySources: system.advisorySources.map((source) => ({
      ...source,
      url: serverUrl + ADVISORY_PATHS[source.format],
    })),
    mapAssets: system.mapAssets.map((mapAsset) => ({
      ...mapAsset,
      url: serverUrl + PATHS.map,
      indexUrl: serverUrl + PATHS.mapIndex,
    })),
  };
}

function markAsSampleData(system) {
  return { ...system, name: `${system.name} (sample data)`, credit: "Sample data. Not for travel." };
}

/** Every system downloads the server's one feed. `isSampleFeed` is true when that feed is generated. */
export function createDevCatalog({ serverUrl, isSampleFeed }) {
  const systems = TRANSIT_SYSTEMS.map((system) => redirectSystem(system, serverUrl));
  return isSampleFeed ? systems.map(markAsSampleData) : systems;
}
