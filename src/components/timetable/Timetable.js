/** The body of both Timetable screens: the date, the filters and the day's departures by hour. */
import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useLocale } from "../../hooks/useLocale.js";
import { getMinuteStart, useClockValue, useCurrentDay } from "../../hooks/useNow.js";
import { useSchedule } from "../../hooks/useSchedule.js";
import { useTimetable } from "../../hooks/useTimetable.js";
import { formatServiceDay, formatShortDate } from "../../i18n/timeFormats.js";
import { findRunningServiceDay } from "../../schedule/timetable.js";
import { getInstant, getLocalDay } from "../../utils/timeZones.js";
import { DateTimeField } from "../DateTimeField.js";
import { ScreenControls } from "../Screen.js";
import { ExpiryNote } from "../sync/ExpiryNote.js";
import { EmptyTimetable } from "./EmptyTimetable.js";
import { HeadsignFilter } from "./HeadsignFilter.js";
import { HourList } from "./HourList.js";

/** `scope` is the memoized scope of `buildTimetable`. `children` are the controls that change it. */
export function Timetable({ scope, serviceDay, onChangeDay, children }) {
  const { t } = useLocale();
  const schedule = useSchedule();
  const [chosenHeadsign, setChosenHeadsign] = useState(null);
  const timetable = useTimetable(scope, { serviceDay, chosenHeadsign });
  const { hours, legend, headsign, hasOneLine } = timetable;

  const { timezone } = schedule.feed;
  const currentDay = useCurrentDay();
  const runningDay = useClockValue((nowAt) => findRunningServiceDay(schedule, scope, getMinuteStart(nowAt)));
  const isRunningDay = serviceDay === runningDay;
  const dayName = isRunningDay
    ? formatServiceDay(t, serviceDay, { localDay: currentDay, currentDay })
    : formatShortDate(t, serviceDay);
  const chosenAt = isRunningDay ? null : getInstant(timezone, { day: serviceDay, hour: 12 });
  return (
    <>
      <ScrollView alwaysBounceVertical={false} style={styles.controls}>
        <ScreenControls>
          <ExpiryNote />
          <DateTimeField
            dayName={dayName}
            chosenAt={chosenAt}
            onChange={(at) => onChangeDay(at === null ? runningDay : getLocalDay(timezone, at))}
          />
          {children}
          {hasOneLine && legend.length > 1 && (
            <HeadsignFilter legend={legend} headsign={headsign} onChange={setChosenHeadsign} />
          )}
        </ScreenControls>
      </ScrollView>
      {hours.length > 0 ? (
        <HourList
          key={JSON.stringify([scope.stopId, scope.lineId, serviceDay, headsign])}
          timetable={timetable}
        />
      ) : (
        <EmptyTimetable scope={scope} serviceDay={serviceDay} onChangeDay={onChangeDay} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // With large text, the controls would leave no room for the table.
  controls: { flexGrow: 0, flexShrink: 0, maxHeight: "38%" },
});
