/** The Timetable screen of a line's direction, at a stop that the rider can change. */
import { useMemo, useState } from "react";
import { useLocale } from "../../hooks/useLocale.js";
import { useSchedule } from "../../hooks/useSchedule.js";
import { formatDirection, formatLineTitle } from "../../i18n/lineFormats.js";
import { listDirectionNames, listLineDirections } from "../../schedule/lineDirections.js";
import { findLine, findRootStop } from "../../schedule/lookup.js";
import { listTimetableStops } from "../../schedule/timetable.js";
import { formatName } from "../../utils/displayNames.js";
import { RowCard } from "../Card.js";
import { Icon } from "../Icon.js";
import { ListRow } from "../ListRow.js";
import { Screen } from "../Screen.js";
import { StopChooser } from "./StopChooser.js";
import { Timetable } from "./Timetable.js";
import { TimetableNotFound } from "./TimetableNotFound.js";

function DirectionTimetable({ line, direction, initialDay }) {
  const { t } = useLocale();
  const schedule = useSchedule();
  const [serviceDay, setServiceDay] = useState(initialDay);
  const [isChoosingStop, setIsChoosingStop] = useState(false);
  const { rows, mainStop } = useMemo(
    () => listTimetableStops(schedule, { direction, serviceDay }),
    [schedule, direction, serviceDay],
  );
  const [chosenStopId, setChosenStopId] = useState(null);
  // The main stop depends on the date, and a sync may remove the chosen stop.
  const stop = findRootStop(schedule, chosenStopId) ?? mainStop;
  const stopId = stop?.id;
  const scope = useMemo(
    () => ({ stopId, mode: line.mode, lineId: line.id, direction }),
    [stopId, line, direction],
  );
  if (!stop) return <TimetableNotFound />;

  const stopName = formatName(stop.name);
  const directionName = listDirectionNames(schedule, line, serviceDay).find(({ id }) => id === direction.id);
  return (
    <Screen
      title={t("timetable.lineTitle", { line: formatLineTitle(t, line) })}
      subtitle={formatDirection(t, directionName)}
    >
      <Timetable scope={scope} serviceDay={serviceDay} onChangeDay={setServiceDay}>
        <RowCard>
          <ListRow
            title={t("lines.origin", { stop: stopName })}
            trailing={<Icon name="chevron-down" size={18} />}
            aria-label={t("timetable.changeStop", { stop: stopName })}
            onPress={() => setIsChoosingStop(true)}
          />
        </RowCard>
      </Timetable>
      {isChoosingStop && (
        <StopChooser
          line={line}
          rows={rows}
          selectedStop={stop}
          onSelect={({ id }) => setChosenStopId(id)}
          onClose={() => setIsChoosingStop(false)}
        />
      )}
    </Screen>
  );
}

export function LineTimetable({ lineId, directionId, initialDay }) {
  const schedule = useSchedule();
  const line = findLine(schedule, lineId);
  const direction = line && listLineDirections(schedule, line).find(({ id }) => id === directionId);
  if (!direction || initialDay === null) return <TimetableNotFound />;
  return <DirectionTimetable line={line} direction={direction} initialDay={initialDay} />;
}
