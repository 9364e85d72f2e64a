/** The walking speed that trip plans assume. */
import { View } from "react-native";
import { WALKING_SPEEDS_MPS } from "../../config/walking.js";
import { useStoredState } from "../../hooks/useAppContext.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useStoreUpdate } from "../../hooks/useStoreUpdate.js";
import { COLORS } from "../../theme/colors.js";
import { AppText } from "../AppText.js";
import { RowCard } from "../Card.js";
import { SectionHeading } from "../SectionHeading.js";
import { ChoiceRow } from "./ChoiceRow.js";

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
  return (
    <>
      <SectionHeading title={t("settings.walkingSpeed")} />
      <View role="radiogroup" aria-label={t("settings.walkingSpeed")}>
        <RowCard>
          {Object.entries(WALKING_SPEEDS_MPS).map(([name, walkingSpeedMps]) => (
            <ChoiceRow
              key={name}
              title={t(`settings.speeds.${name}`)}
              subtitle={formatSpeed(t, walkingSpeedMps, isMetric)}
              isSelected={walkingSpeedMps === storedSpeedMps}
              onPress={() => updateSettings(() => ({ walkingSpeedMps }))}
            />
          ))}
        </RowCard>
      </View>
      <AppText variant="caption" color={COLORS.textSecondary}>
        {t("settings.walkingSpeedHint")}
      </AppText>
    </>
  );
}
