/** The map of a stop, a line or an itinerary. */

export function MiniMap() {
  return null;
}
