/** A rendered app with a bus line, a rail line and one favorite, which a test damages and restarts. */
import { renderFavorites } from "./favoritesScreen.js";
import { createTrip } from "./tripFixtures.js";

export const TWO_MODE_FEED = {
  stops: [
    { id: "A", name: "Alapai" },
    { id: "R1", name: "Halawa" },
  ],
  lines: [{ id: "SKY", routeType: 1 }],
  trips: [
    createTrip("08:00", { lineId: "2", headsign: "Waikiki" }),
    { lineId: "SKY", stopTimes: ["R1", "R2"].map((stopId) => [stopId, "09:00"]) },
  ],
};

export function renderWithFavorite() {
  return renderFavorites({ feed: TWO_MODE_FEED, paths: ["/stop/A"] });
}
