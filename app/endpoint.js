/** The choice of the planner's From or To. `getEndpointPickerPath` builds its path. */
import { useLocalSearchParams } from "expo-router";
import { useMemo } from "react";
import { EndpointPicker } from "../src/components/planner/EndpointPicker.js";
import { ScheduleGate } from "../src/components/ScheduleGate.js";
import { useLocale } from "../src/hooks/useLocale.js";
import { MODES } from "../src/schedule/listings.js";
import { parseModesParameter } from "../src/utils/plannerPaths.js";

export default function EndpointScreen() {
  const { t } = useLocale();
  const parameters = useLocalSearchParams();
  const field = parameters.field === "from" ? "from" : "to";
  const modes = useMemo(() => parseModesParameter(parameters.modes) ?? MODES, [parameters.modes]);
  return (
    <ScheduleGate title={t(`planner.${field}.prompt`)}>
      <EndpointPicker field={field} modes={modes} />
    </ScheduleGate>
  );
}
