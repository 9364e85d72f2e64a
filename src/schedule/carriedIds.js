/** The ids of the stops and lines that a schedule has only for the service day carried over from its predecessor. */

/** Keeps such an id apart from the feed's own ids, and from the ids in rider data. */
const ID_PREFIX = "previous:";

export function isCarriedId(id) {
  return id.startsWith(ID_PREFIX);
}

/** Returns the id that the stop or line had in its own feed. */
export function getOriginalId(id) {
  return isCarriedId(id) ? id.slice(ID_PREFIX.length) : id;
}

export function createCarriedId(id) {
  return ID_PREFIX + id;
}
