/** Whether a stop, a line or a route is a favorite, and the change that its star makes. */
import { useRef } from "react";
import { v4 as createUuid } from "uuid";
import { createTargetReference, findMatchingFavorites } from "../../services/favoriteTargets.js";
import { insertFavorite, removeFavorites } from "../../store/favorites.store.js";
import { useAdapters, useStoredState } from "../useAppContext.js";
import { useCurrentDay } from "../useNow.js";
import { useOpenSchedule } from "../useSchedule.js";
import { useStoreUpdate } from "../useStoreUpdate.js";

/** A write can finish between the taps of a double tap, and the second tap would then revert the first. */
const DOUBLE_TAP_INTERVAL_MS = 400;

/** Returns `{ isFavorite, isAvailable, toggleFavorite }`. `isAvailable` is false when `target` cannot be stored. */
export function useFavoriteToggle(target) {
  const { clock } = useAdapters();
  const { systemId, schedule } = useOpenSchedule();
  const day = useCurrentDay();
  const storedFavorites = useStoredState("favorites", (state) => state.favorites);
  const updateFavorites = useStoreUpdate("favorites");
  const lastToggleAtRef = useRef(-Infinity);
  const lastDeletionRef = useRef(null);

  const reference = createTargetReference(schedule, systemId, target);
  const findMatches = (favorites) => findMatchingFavorites(schedule, { favorites, reference, day });
  const isFavorite = findMatches(storedFavorites).length > 0;

  function addTarget(state) {
    if (findMatches(state.favorites).length > 0) return {};
    // Starring again after an accidental removal restores the label and the list index.
    const deletion = lastDeletionRef.current;
    if (deletion && findMatches([deletion.favorite]).length > 0) return insertFavorite(state, deletion);
    return insertFavorite(state, {
      favorite: { ...reference, id: createUuid(), label: "", createdAt: clock.getNow() },
    });
  }

  function removeTarget(state) {
    const matches = findMatches(state.favorites);
    if (matches.length === 0) return {};
    lastDeletionRef.current = { favorite: matches[0], index: state.favorites.indexOf(matches[0]) };
    const favoriteIds = matches.map(({ id }) => id);
    return removeFavorites(state, favoriteIds);
  }

  function toggleFavorite() {
    if (Math.abs(clock.getNow() - lastToggleAtRef.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastToggleAtRef.current = clock.getNow();
    updateFavorites(isFavorite ? removeTarget : addTarget);
  }

  return { isFavorite, isAvailable: reference !== null, toggleFavorite };
}
