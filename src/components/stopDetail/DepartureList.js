/** A stop's departures: those of the last minutes, dimmed, and then the next ones. */
import { ApproximateNote } from "../ApproximateNote.js";
import { RowCard } from "../Card.js";
import { DepartureRow } from "../DepartureRow.js";

export function DepartureList({ board, nowAt, viewedDay }) {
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
      <ApproximateNote times={departures} />
    </>
  );
}
