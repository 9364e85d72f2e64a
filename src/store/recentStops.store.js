/** The stops that the rider opened last, newest first. */
import * as v from "valibot";
import { MODES } from "../schedule/listings.js";

/** The limit applies to each mode of each system. */
const MAX_RECENT_STOP_COUNT = 5;

export const RECENT_STOPS_STORE = {
  name: "recentStops",
  version: 1,
  schema: v.object({
    entries: v.array(v.object({ systemId: v.string(), mode: v.picklist(MODES), stopId: v.string() })),
  }),
  defaults: { entries: [] },
  allowsUnsavedChanges: true,
};

/** Returns the changes that make `entry` the newest of its system and mode. */
export function addRecentStop(state, entry) {
  const isSameList = ({ systemId, mode }) => systemId === entry.systemId && mode === entry.mode;
  const olderEntries = state.entries.filter((other) => isSameList(other) && other.stopId !== entry.stopId);
  const otherEntries = state.entries.filter((other) => !isSameList(other));
  return { entries: [entry, ...olderEntries.slice(0, MAX_RECENT_STOP_COUNT - 1), ...otherEntries] };
}
