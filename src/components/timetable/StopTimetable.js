/** The Timetable screen of a stop, for all of its lines or one. */
import { useMemo, useState } from "react";
import { useStop } from "../../hooks/stops/useStop.js";
import { useStopDescription } from "../../hooks/stops/useStopDescription.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useSchedule } from "../../hooks/useSchedule.js";
import { joinDetails } from "../../i18n/valueFormats.js";
import { listDepartureVisits } from "../../schedule/departures.js";
import { findLine } from "../../schedule/lookup.js";
import { findServiceSpans } from "../../schedule/serviceSpans.js";
import { Screen } from "../Screen.js";
import { LineFilter } from "../stopDetail/LineFilter.js";
import { Timetable } from "./Timetable.js";
import { TimetableNotFound } from "./TimetableNotFound.js";

function StopTimetableContent({ stop, mode, lineId, initialDay, onChangeLine }) {
  const { t } = useLocale();
  const schedule = useSchedule();
  const [serviceDay, setServiceDay] = useState(initialDay);
  const { name, details } = useStopDescription({ stop, mode, day: serviceDay });
  const scope = useMemo(() => ({ stopId: stop.id, mode, lineId }), [stop, mode, lineId]);
  const lineSpans = useMemo(() => {
    const spans = findServiceSpans(schedule, { stopId: stop.id, mode, serviceDay });
    const options = spans.map((span) => ({ line: span.line, span }));
    // The selected line stays among the options on a day when it does not run.
    const hasSelection = lineId === null || spans.some(({ line }) => line.id === lineId);
    return hasSelection ? options : [{ line: findLine(schedule, lineId), span: null }, ...options];
  }, [schedule, stop, mode, lineId, serviceDay]);
  return (
    <Screen title={name} subtitle={joinDetails([t("timetable.title"), ...details])}>
      <Timetable scope={scope} serviceDay={serviceDay} onChangeDay={setServiceDay}>
        {lineSpans.length > 1 && (
          <LineFilter lineSpans={lineSpans} lineId={lineId} viewedDay={serviceDay} onChange={onChangeLine} />
        )}
      </Timetable>
    </Screen>
  );
}

export function StopTimetable({ stopId, requestedMode, initialLineId, initialDay }) {
  const schedule = useSchedule();
  const resolvedStop = useStop(stopId, requestedMode);
  const [lineId, setLineId] = useState(initialLineId);
  if (!resolvedStop || initialDay === null) return <TimetableNotFound />;
  const visits = listDepartureVisits(schedule, { stopId, mode: resolvedStop.mode, lineId });
  if (lineId !== null && visits.length === 0) return <TimetableNotFound />;
  return (
    <StopTimetableContent
      {...resolvedStop}
      lineId={lineId}
      initialDay={initialDay}
      onChangeLine={setLineId}
    />
  );
}
