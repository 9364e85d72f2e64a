/** One favorite of each kind, saved as the star saves it. */
import { createTargetReference } from "../../src/services/favoriteTargets.js";
import { insertFavorite } from "../../src/store/favorites.store.js";

/** Saves the first stop, the first line and the route between the first two stops of `schedule`. */
export async function saveFavorites({ adapters, stores }, schedule) {
  const [line] = schedule.lines;
  const [from, to] = schedule.stops.map(({ id }) => ({ type: "stop", stopId: id }));
  const targets = [
    { kind: "stop", stop: schedule.stops[0], mode: "bus", line },
    { kind: "line", line },
    { kind: "route", from, to, modes: ["bus"] },
  ];
  for (const [index, target] of targets.entries()) {
    const favorite = {
      ...createTargetReference(schedule, "honolulu", target),
      id: `00000000-0000-4000-8000-00000000000${index}`,
      label: `My ${target.kind}`,
      createdAt: adapters.clock.getNow(),
    };
    await stores.favorites.update((state) => insertFavorite(state, { favorite }));
  }
}
