/** The Favorites tab. */
import { router } from "expo-router";
import { useState } from "react";
import { useFavorites } from "../../hooks/favorites/useFavorites.js";
import { useLocale } from "../../hooks/useLocale.js";
import { ACCENTS } from "../../theme/colors.js";
import { Button } from "../Button.js";
import { EmptyState } from "../EmptyState.js";
import { Screen, ScreenScroll } from "../Screen.js";
import { FavoriteList } from "./FavoriteList.js";
import { RenameDialog } from "./RenameDialog.js";
import { UndoBar } from "./UndoBar.js";

export function FavoritesTab() {
  const { t } = useLocale();
  const { favorites, deletedFavorite, renameFavorite, deleteFavorite, undoDeletion, clearDeletions } =
    useFavorites();
  const [isEditing, setIsEditing] = useState(false);
  const [favoriteToRename, setFavoriteToRename] = useState(null);
  const isEmpty = favorites.length === 0;
  if (isEmpty && isEditing) setIsEditing(false);

  const editButton = (
    <Button
      label={t(isEditing ? "common.done" : "favorites.edit")}
      onPress={() => setIsEditing(!isEditing)}
    />
  );
  return (
    <Screen kind="tab" title={t("favorites.title")} action={!isEmpty && editButton}>
      {isEmpty ? (
        <ScreenScroll>
          <EmptyState
            icon="star"
            color={ACCENTS.amber}
            title={t("favorites.emptyTitle")}
            message={t("favorites.empty")}
          >
            <Button label={t("stopDetail.findStop")} onPress={() => router.navigate("/stops")} />
          </EmptyState>
        </ScreenScroll>
      ) : (
        <FavoriteList
          favorites={favorites}
          isEditing={isEditing}
          onRename={setFavoriteToRename}
          onDelete={deleteFavorite}
        />
      )}
      {deletedFavorite && (
        <UndoBar favorite={deletedFavorite} onUndo={undoDeletion} onDismiss={clearDeletions} />
      )}
      {favoriteToRename && (
        <RenameDialog
          favorite={favoriteToRename}
          onSave={renameFavorite}
          onClose={() => setFavoriteToRename(null)}
        />
      )}
    </Screen>
  );
}
