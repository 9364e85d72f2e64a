/** The star that saves a stop, a line or a route. */

export function FavoriteButton() {
  return null;
}
