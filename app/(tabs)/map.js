/** The Map tab. */
import { MapTab } from "../../src/components/maps/MapTab.js";
import { ScheduleGate } from "../../src/components/ScheduleGate.js";
import { useLocale } from "../../src/hooks/useLocale.js";

export default function MapScreen() {
  const { t } = useLocale();
  return (
    <ScheduleGate kind="tab" title={t("maps.title")}>
      <MapTab />
    </ScheduleGate>
  );
}
