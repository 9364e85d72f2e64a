/** The Stops tab. */
import { ScheduleGate } from "../../src/components/ScheduleGate.js";
import { StopBrowser } from "../../src/components/stops/StopBrowser.js";
import { useLocale } from "../../src/hooks/useLocale.js";

export default function StopsScreen() {
  const { t } = useLocale();
  return (
    <ScheduleGate kind="tab" title={t("stops.title")}>
      <StopBrowser />
    </ScheduleGate>
  );
}
