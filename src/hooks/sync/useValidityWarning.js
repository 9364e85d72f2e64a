/** The warning about the dates of the active system's schedule. */
import { formatFullDate } from "../../i18n/timeFormats.js";
import { getValidityWarning } from "../../schedule/feedValidity.js";
import { getLocalDay } from "../../utils/timeZones.js";
import { useLocale } from "../useLocale.js";
import { useClockValue } from "../useNow.js";
import { useActiveInstalledSystem } from "../useSystems.js";

const TONES_BY_KIND = { notStarted: "warning", changesSoon: "info", endsSoon: "warning", ended: "error" };

/** Returns the `{ tone, message }` of a note, or null while the schedule is current. */
export function useValidityWarning() {
  const { t } = useLocale();
  const installedSystem = useActiveInstalledSystem();
  const currentDay = useClockValue(
    (nowAt) => installedSystem && getLocalDay(installedSystem.current.timezone, nowAt),
  );
  const warning = installedSystem && getValidityWarning(installedSystem, currentDay);
  if (!warning) return null;
  return {
    tone: TONES_BY_KIND[warning.kind],
    message: t(`sync.validity.${warning.kind}`, { date: formatFullDate(t, warning.day) }),
  };
}
