/** A stop's departures: those of the last minutes, dimmed, and then the next ones. */
import { markSpanEnds } from "../../schedule/serviceSpans.js";
import { ApproximateNote } from "../ApproximateNote.js";
import { RowCard } from "../Card.js";
import { DepartureRow } from "../DepartureRow.js";
import { RecentDepartures } from "./RecentDepartures.js";

/** More full rows than this would push the next departure down the screen. */
const MAX_PAST_ROW_COUNT = 2;

export function DepartureList({ board: { recentDepartures, departures, span }, nowAt, viewedDay }) {
  const allDepartures = [...recentDepartures, ...departures];
  if (allDepartures.length === 0) return null;
  const hasRecentGrid = recentDepartures.length > MAX_PAST_ROW_COUNT;
  return (
    <>
      <RowCard>
        {hasRecentGrid && (
          <RecentDepartures departures={recentDepartures} nowAt={nowAt} viewedDay={viewedDay} />
        )}
        {(hasRecentGrid ? departures : allDepartures).map((departure) => (
          <DepartureRow
            key={`${departure.serviceDay} ${departure.tripIndex} ${departure.stopPosition}`}
            departure={markSpanEnds(departure, span)}
            nowAt={nowAt}
            viewedDay={viewedDay}
            isPast={recentDepartures.includes(departure)}
            isNext={departure === departures[0]}
          />
        ))}
      </RowCard>
      <ApproximateNote times={allDepartures} />
    </>
  );
}
