/** The Bus, Rail and Both switch. It renders nothing for a system with one mode. */
import { useLocale } from "../../hooks/useLocale.js";
import { useSchedule } from "../../hooks/useSchedule.js";
import { listModes } from "../../schedule/listings.js";
import { SegmentedControl } from "../SegmentedControl.js";

export function PlannerModeSwitch({ modes, onChange }) {
  const { t } = useLocale();
  const systemModes = listModes(useSchedule());
  if (systemModes.length < 2) return null;
  return (
    <SegmentedControl
      options={[
        ...systemModes.map((mode) => ({ value: mode, label: t(`common.modes.${mode}`) })),
        { value: "both", label: t("planner.bothModes") },
      ]}
      value={modes.length > 1 ? "both" : modes[0]}
      onChange={(value) => onChange(value === "both" ? systemModes : [value])}
    />
  );
}
