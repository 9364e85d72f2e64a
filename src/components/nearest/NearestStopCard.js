/** One of the nearest stops: its name, the way there and its next departures. */
import { StyleSheet, View } from "react-native";
import { useDirections } from "../../hooks/useDirections.js";
import { useTextColumnStyle } from "../../hooks/useFontScale.js";
import { useLocale } from "../../hooks/useLocale.js";
import { formatDuration } from "../../i18n/timeFormats.js";
import { formatDistance, formatList } from "../../i18n/valueFormats.js";
import { COLORS } from "../../theme/colors.js";
import { SPACING } from "../../theme/layout.js";
import { formatName } from "../../utils/displayNames.js";
import { AppText } from "../AppText.js";
import { RowCard } from "../Card.js";
import { DepartureRow } from "../DepartureRow.js";
import { Icon } from "../Icon.js";
import { openStop } from "../navigation.js";
import { StopRow } from "../StopRow.js";
import { Touchable } from "../Touchable.js";
import { WrapRow } from "../WrapRow.js";

const TRAVEL_ACTIONS = [
  { travelMode: "walking", icon: "walk", labelKey: "common.walkHere" },
  { travelMode: "driving", icon: "car", labelKey: "common.driveHere" },
];

function DirectionsRow({ row: { stop, distanceM, compassPoint, walkDurationSec } }) {
  const { t, isMetric } = useLocale();
  const openDirections = useDirections();
  const columnStyle = useTextColumnStyle(110);
  const distanceText = t(`nearest.distance.${compassPoint}`, {
    distance: formatDistance(t, distanceM, isMetric),
  });
  const walkText =
    walkDurationSec !== null && t("nearest.walk", { duration: formatDuration(t, walkDurationSec) });
  return (
    <WrapRow gap={SPACING.md} style={styles.directions}>
      <View accessible aria-label={formatList(t, [distanceText, walkText])} style={columnStyle}>
        <AppText variant="label">{distanceText}</AppText>
        {walkText && (
          <AppText variant="caption" color={COLORS.textSecondary}>
            {walkText}
          </AppText>
        )}
      </View>
      <WrapRow gap={SPACING.md}>
        {TRAVEL_ACTIONS.map(({ travelMode, icon, labelKey }) => (
          <Touchable
            key={travelMode}
            aria-label={formatList(t, [t(labelKey), formatName(stop.name)])}
            onPress={() => openDirections({ destination: stop, travelMode })}
            style={styles.action}
          >
            <Icon name={icon} color={COLORS.primary} />
            <AppText variant="small" color={COLORS.primaryText}>
              {t(labelKey)}
            </AppText>
          </Touchable>
        ))}
      </WrapRow>
    </WrapRow>
  );
}

/** `row` is a row of `buildNearestBoard`. */
export function NearestStopCard({ row, mode, day, nowAt }) {
  const { t } = useLocale();
  return (
    <RowCard>
      <StopRow stop={row.stop} mode={mode} day={day} onSelect={openStop} />
      <DirectionsRow row={row} />
      {row.departures.map((departure, index) => (
        <DepartureRow key={index} departure={departure} nowAt={nowAt} viewedDay={day} />
      ))}
      {row.emptyReason && (
        <AppText color={COLORS.textSecondary} style={styles.emptyReason}>
          {t(`stopDetail.empty.${row.emptyReason}.title`)}
        </AppText>
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  directions: { paddingHorizontal: SPACING.md, paddingVertical: 2, backgroundColor: COLORS.primaryTint },
  action: { alignItems: "center", justifyContent: "center" },
  emptyReason: { padding: SPACING.md },
});
