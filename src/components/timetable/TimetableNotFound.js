/** The screen for a timetable path whose stop, line, direction or date is not valid in the schedule. */
import { useLocale } from "../../hooks/useLocale.js";
import { NotFoundScreen } from "../NotFoundScreen.js";

export function TimetableNotFound() {
  const { t } = useLocale();
  return (
    <NotFoundScreen
      title={t("timetable.notFoundTitle")}
      message={t("timetable.notFound")}
      actionLabel={t("lines.findLine")}
      actionPath="/lines"
    />
  );
}
