/** The walking speed that trip plans assume. */
import { WALKING_SPEEDS_MPS } from "../../config/walking.js";
import { useStoredState } from "../../hooks/useAppContext.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useStoreUpdate } from "../../hooks/useStoreUpdate.js";
import { ChoiceSetting } from "./ChoiceSetting.js";

const KPH_PER_MPS = 3.6;
const MPH_PER_MPS = 2.237;

function formatSpeed(t, speedMps, isMetric) {
  const value = (speedMps * (isMetric ? KPH_PER_MPS : MPH_PER_MPS)).toFixed(1);
  return t(isMetric ? "settings.kilometersPerHour" : "settings.milesPerHour", { value });
}

export function WalkingSpeedSetting() {
  const { t, isMetric } = useLocale();
  const storedSpeedMps = useStoredState("settings", (state) => state.walkingSpeedMps);
  const updateSettings = useStoreUpdate("settings");
  const options = Object.entries(WALKING_SPEEDS_MPS).map(([name, speedMps]) => ({
    value: speedMps,
    title: t(`settings.speeds.${name}`),
    subtitle: formatSpeed(t, speedMps, isMetric),
  }));
  return (
    <ChoiceSetting
      title={t("settings.walkingSpeed")}
      hint={t("settings.walkingSpeedHint")}
      options={options}
      selectedValue={storedSpeedMps}
      onChange={(walkingSpeedMps) => updateSettings(() => ({ walkingSpeedMps }))}
    />
  );
}
