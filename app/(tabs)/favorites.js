/** The Favorites tab. */
import { ScheduleGate } from "../../src/components/ScheduleGate.js";
import { FavoritesTab } from "../../src/components/favorites/FavoritesTab.js";
import { StoreGate } from "../../src/components/shell/StoreRecovery.js";
import { useLocale } from "../../src/hooks/useLocale.js";

export default function FavoritesScreen() {
  const { t } = useLocale();
  return (
    <ScheduleGate kind="tab" title={t("favorites.title")}>
      <StoreGate storeName="favorites" kind="tab" title={t("favorites.title")}>
        <FavoritesTab />
      </StoreGate>
    </ScheduleGate>
  );
}
