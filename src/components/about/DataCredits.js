/** The source of each installed schedule, in the agency's own words where it requires them. */
import { useStoredState } from "../../hooks/useAppContext.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useSystems } from "../../hooks/useSystems.js";
import { formatCatalogName } from "../../i18n/catalogFormats.js";
import { formatList } from "../../i18n/valueFormats.js";
import { findInstalledSystem } from "../../store/systems.store.js";
import { RowCard } from "../Card.js";
import { ListRow } from "../ListRow.js";

export function DataCredits() {
  const { t } = useLocale();
  const state = useStoredState("systems", (systemsState) => systemsState);
  const systems = useSystems().filter(({ id }) => findInstalledSystem(state, id));

  function formatCredit({ id, name, credit }) {
    const { agencyNames } = findInstalledSystem(state, id).current;
    return credit || t("about.scheduleCredit", { agencies: formatList(t, agencyNames) || name });
  }

  return (
    <RowCard>
      {systems.map((system) => (
        <ListRow key={system.id} title={formatCatalogName(t, system.name)} subtitle={formatCredit(system)} />
      ))}
      <ListRow title={t("about.places")} subtitle={t("about.placesCredit")} />
    </RowCard>
  );
}
