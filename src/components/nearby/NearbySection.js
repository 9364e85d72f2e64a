/** Restaurants and attractions near a stop. */

export function NearbySection() {
  return null;
}
