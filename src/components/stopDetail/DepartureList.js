/** A stop's departures: those of the last minutes, dimmed, and then the next ones. */
import { useLocale } from "../../hooks/useLocale.js";
import { RowCard } from "../Card.js";
import { DepartureRow } from "../DepartureRow.js";
import { Note } from "../Note.js";

export function DepartureList({ board, nowAt, viewedDay }) {
  const { t } = useLocale();
  const departures = [...board.recentDepartures, ...board.departures];
  if (departures.length === 0) return null;
  return (
    <>
      <RowCard>
        {departures.map((departure, index) => (
          <DepartureRow
            key={`${departure.serviceDay} ${departure.tripIndex} ${departure.stopPosition}`}
            departure={departure}
            nowAt={nowAt}
            viewedDay={viewedDay}
            isPast={index < board.recentDepartures.length}
          />
        ))}
      </RowCard>
      {departures.some((departure) => departure.isApproximate) && (
        <Note tone="neutral" message={t("common.approximateNote")} />
      )}
    </>
  );
}
