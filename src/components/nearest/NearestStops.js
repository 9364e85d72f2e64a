/** The stops of the current mode around a location fix, below the notes that qualify their distances. */
import { useNearestBoard } from "../../hooks/stops/useNearestBoard.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useMode } from "../../hooks/useMode.js";
import { useCurrentDay, useNow } from "../../hooks/useNow.js";
import { useActiveSystem } from "../../hooks/useSystems.js";
import { formatCatalogName } from "../../i18n/catalogFormats.js";
import { formatDistance } from "../../i18n/valueFormats.js";
import { MS_PER_MINUTE } from "../../utils/calendarDays.js";
import { ApproximateNote } from "../ApproximateNote.js";
import { Button } from "../Button.js";
import { Note } from "../Note.js";
import { ExpiryNote } from "../sync/ExpiryNote.js";
import { NearestStopCard } from "./NearestStopCard.js";

const STALE_FIX_AGE_MS = 3 * MS_PER_MINUTE;
/** An error radius above this exceeds the usual distance between two stops. */
const MAX_ACCURATE_RADIUS_M = 200;

export function NearestStops({ fix, onRefresh }) {
  const { t, isMetric } = useLocale();
  const system = useActiveSystem();
  const mode = useMode();
  const nowAt = useNow();
  const day = useCurrentDay();
  const { position } = fix;
  const { rows, isFar } = useNearestBoard({ position, mode, at: nowAt });
  return (
    <>
      <ExpiryNote />
      {nowAt - fix.at >= STALE_FIX_AGE_MS && (
        <Note icon="time-outline" message={t("nearest.staleFix")}>
          <Button variant="outlined" icon="refresh" label={t("nearest.update")} onPress={onRefresh} />
        </Note>
      )}
      {position.accuracyM > MAX_ACCURATE_RADIUS_M && (
        <Note
          tone="warning"
          message={t("nearest.inaccurateFix", { distance: formatDistance(t, position.accuracyM, isMetric) })}
        />
      )}
      {isFar && (
        <Note
          tone="warning"
          icon="location-outline"
          message={t(`nearest.far.${mode}`, {
            system: formatCatalogName(t, system.name),
            distance: formatDistance(t, rows[0].distanceM, isMetric),
          })}
        />
      )}
      {rows.length === 0 && <Note tone="neutral" message={t(`nearest.noStops.${mode}`)} />}
      {rows.map((row) => (
        <NearestStopCard key={row.stop.id} row={row} mode={mode} day={day} nowAt={nowAt} />
      ))}
      <ApproximateNote times={rows.flatMap((row) => row.departures)} />
    </>
  );
}
