/** The downloaded system maps. */
import * as v from "valibot";

const MAP_SCHEMA = v.object({
  /** Unique to one download. It is also the name of the map's directory. */
  id: v.pipe(v.string(), v.uuid()),
  systemId: v.string(),
  assetId: v.string(),
  title: v.string(),
  mediaType: v.string(),
  /** The size of the source file and the tiles. */
  byteCount: v.number(),
  downloadedAt: v.number(),
  /** The pixel size of each page at full resolution, or null until every tile is written. */
  pages: v.nullable(v.array(v.object({ width: v.number(), height: v.number() }))),
});

export const MAPS_STORE = {
  name: "maps",
  version: 1,
  schema: v.object({ maps: v.array(MAP_SCHEMA) }),
  defaults: { maps: [] },
};

export function findAssetMap(state, systemId, assetId) {
  return state.maps.find((map) => map.systemId === systemId && map.assetId === assetId) ?? null;
}

export function findMap(state, mapId) {
  return state.maps.find((map) => map.id === mapId) ?? null;
}
