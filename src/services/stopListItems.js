/** The items of a list of stops and landmarks: headings, landmarks and stops, in display order. */
import { listLandmarks } from "../config/landmarks.js";
import { searchLandmarks } from "../schedule/landmarkSearch.js";
import { listStops, searchStops } from "../schedule/stopSearch.js";
import { findAccessStop, getLandmarkPosition } from "./plannerEndpoints.js";

/** Returns one item for each stop that `listModeStops(mode)` gives. A stop of both modes takes the first. */
function createStopItems(section, modes, listModeStops) {
  const itemsByStop = new Map();
  for (const mode of modes) {
    for (const stop of listModeStops(mode)) {
      if (!itemsByStop.has(stop))
        itemsByStop.set(stop, { type: "stop", key: `${section} ${stop.index}`, stop, mode });
    }
  }
  return [...itemsByStop.values()];
}

/** Omits the landmarks that have no stop of `modes` within walking distance. */
function createLandmarkItems(schedule, landmarks, { modes, day }) {
  return landmarks.flatMap((landmark) => {
    const position = getLandmarkPosition(schedule, landmark);
    for (const mode of modes) {
      const stop = findAccessStop(schedule, { position, mode, day });
      if (stop) return [{ type: "landmark", key: `landmark ${landmark.id}`, landmark, stop, mode }];
    }
    return [];
  });
}

function createSection(titleKey, items) {
  return items.length === 0 ? [] : [{ type: "heading", key: titleKey, titleKey }].concat(items);
}

/** Returns the landmarks and then the stops that match `searchText`. */
export function createMatchItems({ systemId, schedule }, { searchText, modes, day }) {
  const stopItems = createStopItems("match", modes, (mode) =>
    searchStops(schedule, { searchText, mode, day }),
  );
  // With both modes, the few stations go above the many bus stops, but not above an exact code.
  const getRank = ({ stop, mode }) => (stop.code === searchText.trim() ? 0 : mode === "rail" ? 1 : 2);
  if (modes.length > 1) stopItems.sort((left, right) => getRank(left) - getRank(right));
  return createLandmarkItems(schedule, searchLandmarks(systemId, searchText), { modes, day }).concat(
    stopItems,
  );
}

/** Returns the recent stops, the landmarks if `hasLandmarkSection`, and all stops, each under a heading. */
export function createSectionItems(
  { systemId, schedule },
  { recentStopsByMode, modes, day, hasLandmarkSection },
) {
  const recentItems = createStopItems("recent", modes, (mode) => recentStopsByMode[mode]);
  const landmarks = hasLandmarkSection ? listLandmarks(systemId) : [];
  const allItems = createStopItems("all", modes, (mode) => listStops(schedule, { mode, day }));
  return createSection("stops.recent", recentItems).concat(
    createSection("planner.landmarks", createLandmarkItems(schedule, landmarks, { modes, day })),
    createSection("stops.all", allItems),
  );
}
