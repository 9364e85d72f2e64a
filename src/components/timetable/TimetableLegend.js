/** The footnotes of a timetable: the headsign that each line and mark stands for. */
import { StyleSheet, View } from "react-native";
import { useLocale } from "../../hooks/useLocale.js";
import { COLORS } from "../../theme/colors.js";
import { SPACING } from "../../theme/layout.js";
import { formatName } from "../../utils/displayNames.js";
import { AppText } from "../AppText.js";
import { Card } from "../Card.js";
import { LineBadge } from "../LineBadge.js";
import { SectionHeading } from "../SectionHeading.js";

export function TimetableLegend({ legend }) {
  const { t } = useLocale();
  return (
    <Card>
      <SectionHeading title={t("timetable.legend")} />
      {legend.map(({ line, headsign, mark }) => (
        <View key={`${line.index} ${mark}`} accessible style={styles.entry}>
          <View style={styles.symbol}>
            <LineBadge line={line} isSmall />
            <AppText variant="captionStrong" color={COLORS.primaryText}>
              {mark}
            </AppText>
          </View>
          <AppText variant="caption" style={styles.headsign}>
            {formatName(headsign)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  symbol: { flexDirection: "row", alignItems: "center", gap: SPACING.xs, minWidth: 48 },
  headsign: { flex: 1 },
});
