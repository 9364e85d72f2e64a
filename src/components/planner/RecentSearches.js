/** The recent searches other than the current one or, before the first search, an introduction. */
import { useEndpointName } from "../../hooks/planner/useEndpointName.js";
import { useRecentSearches } from "../../hooks/planner/useRecentSearches.js";
import { useLocale } from "../../hooks/useLocale.js";
import { ACCENTS } from "../../theme/colors.js";
import { getPlannerPath } from "../../utils/plannerPaths.js";
import { Button } from "../Button.js";
import { RowCard } from "../Card.js";
import { EmptyState } from "../EmptyState.js";
import { IconSquare } from "../IconSquare.js";
import { ListRow } from "../ListRow.js";
import { SectionHeading } from "../SectionHeading.js";

function RecentSearchRow({ search, onSelect }) {
  const { t } = useLocale();
  const names = { from: useEndpointName(search.from), to: useEndpointName(search.to) };
  return (
    <ListRow
      leading={<IconSquare icon="time" color={ACCENTS.slate} />}
      title={names.to}
      subtitle={t("planner.fromName", { name: names.from })}
      aria-label={t("planner.repeatSearch", names)}
      onPress={() => onSelect(search)}
    />
  );
}

export function RecentSearches({ from, to, onSelect }) {
  const { t } = useLocale();
  const { searches, clearSearches } = useRecentSearches();
  const otherSearches = searches.filter(({ key }) => key !== getPlannerPath({ from, to }));
  if (otherSearches.length === 0) {
    return from && to ? null : (
      <EmptyState
        icon="navigate"
        color={ACCENTS.blue}
        title={t("planner.introductionTitle")}
        message={t("planner.introduction")}
      />
    );
  }
  return (
    <>
      <SectionHeading
        title={t("planner.recentSearches")}
        action={
          <Button
            variant="outlined"
            label={t("planner.clear")}
            aria-label={t("planner.clearRecentSearches")}
            onPress={clearSearches}
          />
        }
      />
      <RowCard>
        {otherSearches.map((search) => (
          <RecentSearchRow key={search.key} search={search} onSelect={onSelect} />
        ))}
      </RowCard>
    </>
  );
}
