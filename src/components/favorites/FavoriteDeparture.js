/** A next departure inside a favorite's row. It is not a control, because the whole row is one. */
import { StyleSheet, View } from "react-native";
import { useTextColumnStyle } from "../../hooks/useFontScale.js";
import { useLocale } from "../../hooks/useLocale.js";
import { COLORS } from "../../theme/colors.js";
import { SPACING } from "../../theme/layout.js";
import { formatName } from "../../utils/displayNames.js";
import { AppText } from "../AppText.js";
import { LineBadge } from "../LineBadge.js";
import { Pill } from "../Pill.js";
import { TimeText } from "../TimeText.js";
import { WrapRow } from "../WrapRow.js";

/** `status` is the text below the time, or null. `details` are the lines of text below the departure. */
export function FavoriteDeparture({ departure, status, details }) {
  const { t } = useLocale();
  const columnStyle = useTextColumnStyle(80);
  return (
    <View style={styles.row}>
      <WrapRow gap={SPACING.sm}>
        <LineBadge line={departure.line} />
        <View style={[styles.description, columnStyle]}>
          <AppText>{formatName(departure.headsign)}</AppText>
          {departure.isLast && <Pill tone="warning" label={t("common.last")} />}
        </View>
        <View style={styles.time}>
          <TimeText at={departure.departureAt} isApproximate={departure.isApproximate} />
          {status && (
            <AppText variant="captionStrong" color={COLORS.primaryText}>
              {status}
            </AppText>
          )}
        </View>
      </WrapRow>
      {details.map((detail) => (
        <AppText key={detail} variant="caption" color={COLORS.textSecondary}>
          {detail}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderColor: COLORS.border,
  },
  description: { alignItems: "flex-start" },
  time: { marginLeft: "auto", alignItems: "flex-end" },
});
