/** The Favorites tab. */
import { ScheduleGate } from "../../src/components/ScheduleGate.js";
import { FavoritesTab } from "../../src/components/favorites/FavoritesTab.js";
import { useLocale } from "../../src/hooks/useLocale.js";

export default function FavoritesScreen() {
  const { t } = useLocale();
  return (
    <ScheduleGate kind="tab" title={t("favorites.title")}>
      <FavoritesTab />
    </ScheduleGate>
  );
}
