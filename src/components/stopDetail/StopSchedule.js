/** The schedule part of Stop detail: the time, the line filter, the service span and the departures. */
import { useState } from "react";
import { useDepartureBoard } from "../../hooks/useDepartureBoard.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useNow } from "../../hooks/useNow.js";
import { useSchedule } from "../../hooks/useSchedule.js";
import { formatLineName } from "../../utils/displayNames.js";
import { getStopTimetablePath } from "../../utils/routerPaths.js";
import { getLocalDay } from "../../utils/timeZones.js";
import { DateTimeField } from "../DateTimeField.js";
import { ServiceSpanCard } from "../ServiceSpanCard.js";
import { ScheduledHeading } from "../timetable/ScheduledHeading.js";
import { DepartureList } from "./DepartureList.js";
import { LineFilter } from "./LineFilter.js";
import { NoDepartures } from "./NoDepartures.js";

/** `line` is the selected line, or null. `initialAt` is an instant, or null to follow the clock. */
export function StopSchedule({ stop, mode, line, initialAt, onChangeLine }) {
  const { t } = useLocale();
  const { timezone } = useSchedule().feed;
  const nowAt = useNow();
  const [chosenAt, setChosenAt] = useState(initialAt);
  const at = chosenAt ?? nowAt;
  const viewedDay = getLocalDay(timezone, at);
  const lineId = line?.id ?? null;
  const board = useDepartureBoard({ stopId: stop.id, mode, lineId, at });
  const scope = line ? t("common.line", { name: formatLineName(line) }) : t("stopDetail.allLines");
  const serviceDay = board.span?.serviceDay ?? viewedDay;
  return (
    <>
      <DateTimeField chosenAt={chosenAt} onChange={setChosenAt} />
      {board.lineSpans.length > 0 && (
        <>
          <LineFilter
            lineSpans={board.lineSpans}
            lineId={lineId}
            viewedDay={viewedDay}
            onChange={onChangeLine}
          />
          <ServiceSpanCard span={board.span} viewedDay={viewedDay} scope={scope} />
        </>
      )}
      <ScheduledHeading timetablePath={getStopTimetablePath({ stopId: stop.id, mode, lineId, serviceDay })} />
      <DepartureList board={board} nowAt={nowAt} viewedDay={viewedDay} />
      {board.emptyReason && <NoDepartures reason={board.emptyReason} onChangeTime={setChosenAt} />}
    </>
  );
}
