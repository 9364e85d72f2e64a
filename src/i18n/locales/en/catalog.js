/** The names of systems, regions, system maps and landmarks. Each English name is also its key. */
import { listLandmarks } from "../../../config/landmarks.js";
import { TRANSIT_SYSTEMS } from "../../../config/transitSystems.js";

const names = TRANSIT_SYSTEMS.flatMap((system) => [
  system.name,
  system.region,
  ...system.mapAssets.map(({ title }) => title),
  ...listLandmarks(system.id).map(({ name }) => name),
]);

export const CATALOG_NAMES = Object.fromEntries(names.map((name) => [name, name]));
