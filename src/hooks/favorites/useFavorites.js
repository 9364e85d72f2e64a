/** The active system's favorites, and the changes that the Favorites tab makes to them. */
import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { insertFavorite, removeFavorites, setFavoriteLabel } from "../../store/favorites.store.js";
import { useStoredState } from "../useAppContext.js";
import { useOpenSchedule } from "../useSchedule.js";
import { useStoreUpdate } from "../useStoreUpdate.js";

/**
 * `renameFavorite` and `deleteFavorite` resolve to whether the change was saved. `undoDeletion` restores
 * `deletedFavorite`, the latest deletion. The undo stack has no timeout; it is cleared when the screen loses focus.
 */
export function useFavorites() {
  const { systemId } = useOpenSchedule();
  const storedFavorites = useStoredState("favorites", (state) => state.favorites);
  const updateFavorites = useStoreUpdate("favorites");
  const [deletions, setDeletions] = useState([]);
  const clearDeletions = useCallback(() => setDeletions([]), []);
  useFocusEffect(useCallback(() => clearDeletions, [clearDeletions]));

  async function deleteFavorite(favorite) {
    let index;
    const isSaved = await updateFavorites((state) => {
      index = state.favorites.findIndex(({ id }) => id === favorite.id);
      return removeFavorites(state, [favorite.id]);
    });
    if (isSaved && index >= 0) setDeletions((current) => [{ favorite, index }, ...current]);
    return isSaved;
  }

  async function undoDeletion() {
    const [deletion] = deletions;
    const isSaved = await updateFavorites((state) => insertFavorite(state, deletion));
    if (isSaved) setDeletions((current) => current.filter((other) => other !== deletion));
  }

  return {
    favorites: storedFavorites.filter((favorite) => favorite.systemId === systemId),
    deletedFavorite: deletions[0]?.favorite ?? null,
    renameFavorite: (favorite, label) =>
      updateFavorites((state) => setFavoriteLabel(state, favorite.id, label)),
    deleteFavorite,
    undoDeletion,
    clearDeletions,
  };
}
