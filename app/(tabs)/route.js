/** The Route tab. `getPlannerPath` builds the paths that fill it in. */
import { Planner } from "../../src/components/planner/Planner.js";
import { ScheduleGate } from "../../src/components/ScheduleGate.js";
import { useLocale } from "../../src/hooks/useLocale.js";

export default function RouteScreen() {
  const { t } = useLocale();
  return (
    <ScheduleGate kind="tab" title={t("planner.title")}>
      <Planner />
    </ScheduleGate>
  );
}
