/** An advisory in the list: its title, date, summary and lines. */
import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { useAdvisoryText } from "../../hooks/advisories/useAdvisoryText.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useSchedule } from "../../hooks/useSchedule.js";
import { formatFetchTime, formatSummary } from "../../i18n/advisoryFormats.js";
import { COLORS, TONES } from "../../theme/colors.js";
import { SPACING } from "../../theme/layout.js";
import { getAdvisoryPath } from "../../utils/advisoryPaths.js";
import { AppText } from "../AppText.js";
import { ListRow } from "../ListRow.js";
import { AdvisoryDate, AdvisoryLines } from "./AdvisoryFacts.js";

/** The row states its own fetch time when its text is older than `listFetchedAt`. */
export function AdvisoryRow({ advisory, listFetchedAt }) {
  const { t } = useLocale();
  const { timezone } = useSchedule().feed;
  const { title, body, ...dateTexts } = useAdvisoryText(advisory);
  const { fetchedAt } = advisory;
  const summary = fetchedAt === null ? t("advisories.bodyMissing") : formatSummary(body);
  return (
    <ListRow title={title} onPress={() => router.push(getAdvisoryPath(advisory))}>
      <AdvisoryDate {...dateTexts} />
      {summary !== "" && (
        <AppText variant="caption" color={COLORS.textSecondary} numberOfLines={2}>
          {summary}
        </AppText>
      )}
      {fetchedAt !== null && fetchedAt < listFetchedAt && (
        <AppText variant="captionStrong" color={TONES.warning.text}>
          {formatFetchTime(t, timezone, fetchedAt)}
        </AppText>
      )}
      <AdvisoryLines advisory={advisory} isSmall style={styles.lines} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  lines: { marginTop: SPACING.xs },
});
