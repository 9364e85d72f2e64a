/** The choice between Depart after and Arrive by, and its date and time. */
import { LEAVE_NOW } from "../../hooks/planner/usePlannerForm.js";
import { useAdapters } from "../../hooks/useAppContext.js";
import { useLocale } from "../../hooks/useLocale.js";
import { getMinuteStart } from "../../hooks/useNow.js";
import { MS_PER_HOUR, MS_PER_MINUTE } from "../../utils/calendarDays.js";
import { DateTimeField } from "../DateTimeField.js";
import { SegmentedControl } from "../SegmentedControl.js";

const TIMINGS = ["departAfter", "arriveBy"];
const DEADLINE_STEP_MS = 30 * MS_PER_MINUTE;

/** No trip can arrive by now, so Arrive by starts at a half hour that is at least an hour ahead. */
function getDefaultDeadline(nowAt) {
  return Math.ceil((nowAt + MS_PER_HOUR) / DEADLINE_STEP_MS) * DEADLINE_STEP_MS;
}

export function TimingFields({ time, onChange }) {
  const { t } = useLocale();
  const { clock } = useAdapters();
  const timing = time.timing === "arriveBy" ? "arriveBy" : "departAfter";

  function changeTiming(newTiming) {
    if (newTiming === timing) return;
    if (time.isDefaultDeadline) onChange(LEAVE_NOW);
    else if (time.chosenAt !== null) onChange({ timing: newTiming, chosenAt: time.chosenAt });
    else
      onChange({
        timing: newTiming,
        chosenAt: getDefaultDeadline(getMinuteStart(clock.getNow())),
        isDefaultDeadline: true,
      });
  }

  return (
    <>
      <SegmentedControl
        options={TIMINGS.map((value) => ({ value, label: t(`planner.${value}`) }))}
        value={timing}
        onChange={changeTiming}
      />
      <DateTimeField
        chosenAt={time.chosenAt}
        onChange={(chosenAt) => onChange(chosenAt === null ? LEAVE_NOW : { timing, chosenAt })}
      />
    </>
  );
}
