/** The schedule part of Stop detail: the time, the line filter, the service span and the departures. */
import { useState } from "react";
import { useDepartureBoard } from "../../hooks/stops/useDepartureBoard.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useNow } from "../../hooks/useNow.js";
import { useSchedule } from "../../hooks/useSchedule.js";
import { formatLineTitle } from "../../i18n/lineFormats.js";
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
  const { lineSpans, span, emptyReason } = board;
  const spanLine = lineSpans.length === 1 ? lineSpans[0].line : line;
  const scope = spanLine ? formatLineTitle(t, spanLine) : t("stopDetail.allLines");
  const serviceDay = span?.serviceDay ?? viewedDay;
  // After the schedule's end, "No service" would be a false statement about the lines.
  const isCovered = emptyReason?.type !== "scheduleEnded";
  return (
    <>
      <DateTimeField chosenAt={chosenAt} onChange={setChosenAt} />
      {isCovered && (
        <>
          {lineSpans.length > 1 && (
            <LineFilter lineSpans={lineSpans} lineId={lineId} viewedDay={viewedDay} onChange={onChangeLine} />
          )}
          {lineSpans.length > 0 && <ServiceSpanCard span={span} viewedDay={viewedDay} scope={scope} />}
          <ScheduledHeading
            timetablePath={getStopTimetablePath({ stopId: stop.id, mode, lineId, serviceDay })}
          />
        </>
      )}
      <DepartureList board={board} nowAt={nowAt} viewedDay={viewedDay} />
      {emptyReason && <NoDepartures reason={emptyReason} onChangeTime={setChosenAt} />}
    </>
  );
}
