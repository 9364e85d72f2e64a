/** The star that saves a stop, a line or a route. */
import { useFavoriteToggle } from "../../hooks/favorites/useFavoriteToggle.js";
import { useLocale } from "../../hooks/useLocale.js";
import { COLORS } from "../../theme/colors.js";
import { IconButton } from "../IconButton.js";

/** src/services/favoriteTargets.js defines `target`. */
export function FavoriteButton({ target }) {
  const { t } = useLocale();
  const { isFavorite, isAvailable, toggleFavorite } = useFavoriteToggle(target);
  return (
    <IconButton
      icon={isFavorite ? "star" : "star-outline"}
      color={isFavorite ? COLORS.favorite : COLORS.text}
      label={t(isFavorite ? "favorites.remove" : "favorites.add")}
      disabled={!isAvailable}
      onPress={toggleFavorite}
    />
  );
}
