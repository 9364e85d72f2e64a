/** The version and dates of a system's current schedule. */
import { StyleSheet, View } from "react-native";
import { useLocale } from "../../hooks/useLocale.js";
import { formatDateTime, formatFullDate } from "../../i18n/timeFormats.js";
import { formatList } from "../../i18n/valueFormats.js";
import { COLORS } from "../../theme/colors.js";
import { SPACING } from "../../theme/layout.js";
import { AppText } from "../AppText.js";

function Fact({ label, value }) {
  const { t } = useLocale();
  return (
    <View accessible aria-label={formatList(t, [label, value])} style={styles.fact}>
      <AppText variant="caption" color={COLORS.textSecondary}>
        {label}
      </AppText>
      <AppText variant="captionStrong" numberOfLines={3} style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

export function ScheduleFacts({ system, installedSystem: { current, lastCheckAt } }) {
  const { t } = useLocale();
  return (
    <View style={styles.list}>
      <Fact label={t("sync.version")} value={current.feedVersion || t("sync.noVersion")} />
      <Fact label={t("sync.feedDate")} value={formatFullDate(t, current.firstServiceDay)} />
      <Fact label={t("sync.validThrough")} value={formatFullDate(t, current.validThroughDay)} />
      <Fact
        label={t(system.feedUrl ? "sync.lastCheck" : "sync.lastImport")}
        value={formatDateTime(t, current.timezone, lastCheckAt)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  fact: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: SPACING.md },
  value: { flexShrink: 1 },
});
