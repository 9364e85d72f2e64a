/** Gray rows that hold the layout while content loads. */
import { StyleSheet, View } from "react-native";
import { useLocale } from "../hooks/useLocale.js";
import { COLORS } from "../theme/colors.js";
import { RADIUS, SPACING } from "../theme/layout.js";
import { RowCard } from "./Card.js";

export function Skeleton({ rowCount = 6 }) {
  const { t } = useLocale();
  return (
    <View accessible aria-busy aria-label={t("common.loading")}>
      <RowCard>
        {Array.from({ length: rowCount }, (_value, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.square} />
            <View style={styles.bars}>
              <View style={[styles.bar, styles.titleBar]} />
              <View style={[styles.bar, styles.detailBar]} />
            </View>
          </View>
        ))}
      </RowCard>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.md },
  square: { width: 40, height: 40, borderRadius: RADIUS.control, backgroundColor: COLORS.border },
  bars: { flex: 1, gap: SPACING.sm },
  bar: { height: 12, borderRadius: RADIUS.pill },
  titleBar: { width: "70%", backgroundColor: COLORS.border },
  detailBar: { width: "40%", backgroundColor: COLORS.surfaceMuted },
});
