/** The point of a route strip at which the vehicle continues as another trip with riders on board. */
import { StyleSheet } from "react-native";
import { useLocale } from "../../hooks/useLocale.js";
import { formatLineTitle } from "../../i18n/lineFormats.js";
import { formatList } from "../../i18n/valueFormats.js";
import { COLORS } from "../../theme/colors.js";
import { formatName } from "../../utils/displayNames.js";
import { LineBadge } from "../LineBadge.js";
import { StopStripRow } from "../StopStripRow.js";

export function ContinuationRow({ trip: { line, headsign } }) {
  const { t } = useLocale();
  const title = t("trip.continuation", { line: formatLineTitle(t, line) });
  const subtitle = t("trip.stayOnBoard", { headsign: formatName(headsign) });
  return (
    <StopStripRow
      line={line}
      marker="none"
      title={title}
      subtitle={subtitle}
      aria-label={formatList(t, [title, subtitle])}
      trailing={<LineBadge line={line} />}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { backgroundColor: COLORS.surfaceMuted },
});
