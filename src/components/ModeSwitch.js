/** The Bus and Rail switch. It renders nothing for a system with one mode. */
import { useLocale } from "../hooks/useLocale.js";
import { useMode } from "../hooks/useMode.js";
import { useSchedule } from "../hooks/useSchedule.js";
import { useStoreUpdate } from "../hooks/useStoreUpdate.js";
import { listModes } from "../schedule/listings.js";
import { MODE_ICONS } from "./Icon.js";
import { SegmentedControl } from "./SegmentedControl.js";

export function ModeSwitch() {
  const { t } = useLocale();
  const modes = listModes(useSchedule());
  const currentMode = useMode();
  const updateSettings = useStoreUpdate("settings");
  if (modes.length < 2) return null;
  return (
    <SegmentedControl
      options={modes.map((mode) => ({
        value: mode,
        label: t(`common.modes.${mode}`),
        icon: MODE_ICONS[mode],
      }))}
      value={currentMode}
      onChange={(mode) => updateSettings(() => ({ mode }))}
    />
  );
}
