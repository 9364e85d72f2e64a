/** The way back to the itinerary that the rider opened last, after it has left and the results have moved on. */
import { useItinerarySnapshot, useOpenItinerary } from "../../hooks/planner/useItinerarySnapshot.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useNow } from "../../hooks/useNow.js";
import { formatEndpointName } from "../../i18n/itineraryFormats.js";
import { ACCENTS } from "../../theme/colors.js";
import { MS_PER_MINUTE } from "../../utils/calendarDays.js";
import { RowCard } from "../Card.js";
import { IconSquare } from "../IconSquare.js";
import { ListRow } from "../ListRow.js";

/** The link outlasts the scheduled arrival by this much, for a vehicle that runs late. */
const MAX_DELAY_MS = 30 * MS_PER_MINUTE;

export function StartedItineraryLink() {
  const { t } = useLocale();
  const nowAt = useNow();
  const snapshot = useItinerarySnapshot();
  const openItinerary = useOpenItinerary();
  if (!snapshot) return null;
  const { departureAt, arrivalAt } = snapshot.itinerary;
  if (nowAt <= departureAt || nowAt > arrivalAt + MAX_DELAY_MS) return null;
  return (
    <RowCard>
      <ListRow
        leading={<IconSquare icon="navigate" color={ACCENTS.green} />}
        title={t("planner.lastViewed")}
        subtitle={t("planner.toName", { name: formatEndpointName(t, snapshot.destination) })}
        onPress={() => openItinerary(snapshot)}
      />
    </RowCard>
  );
}
