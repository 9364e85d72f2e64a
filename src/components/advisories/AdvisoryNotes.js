/**
 * One row that leads to the advisories that name the lines or stops of a screen. It shows no advisory title, since
 * "Stop Closure" would mislead on the screen of the alternative stop.
 */
import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { matchAdvisories } from "../../advisories/advisoryMatching.js";
import { NOTE_REFRESH_INTERVAL_MS } from "../../config/advisories.js";
import { useAdvisories } from "../../hooks/advisories/useAdvisories.js";
import { useAdvisoryText } from "../../hooks/advisories/useAdvisoryText.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useSchedule } from "../../hooks/useSchedule.js";
import { formatLineTitle } from "../../i18n/lineFormats.js";
import { formatList, joinDetails } from "../../i18n/valueFormats.js";
import { TONES } from "../../theme/colors.js";
import { RADIUS, SPACING } from "../../theme/layout.js";
import { getAdvisoriesPath } from "../../utils/advisoryPaths.js";
import { formatName } from "../../utils/displayNames.js";
import { AppText } from "../AppText.js";
import { Icon } from "../Icon.js";
import { Touchable } from "../Touchable.js";

function preventLineBreaks(text) {
  return text.replace(/ /g, "\u00A0");
}

function MatchRow({ advisories, stops, lines }) {
  const { t } = useLocale();
  // Future advisories sort last, so the first has a start text only when none is in effect.
  const { startText } = useAdvisoryText(advisories[0]);
  const names = formatList(t, [
    ...stops.map(({ code, name }) =>
      code ? preventLineBreaks(t("stops.code", { code })) : formatName(name),
    ),
    ...lines.map((line) => preventLineBreaks(formatLineTitle(t, line))),
  ]);
  const label = joinDetails([t("advisories.note", { count: advisories.length, names }), startText]);
  return (
    <Touchable
      aria-label={label}
      style={styles.row}
      onPress={() => router.push(getAdvisoriesPath(advisories))}
    >
      <Icon name="megaphone-outline" size={18} color={TONES.warning.text} />
      <AppText variant="captionStrong" color={TONES.warning.text} numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevron-forward" size={18} color={TONES.warning.text} />
    </Touchable>
  );
}

export function AdvisoryNotes({ stops, lines }) {
  const { advisories } = useAdvisories(NOTE_REFRESH_INTERVAL_MS);
  const match = matchAdvisories(useSchedule(), advisories, { stops, lines });
  return match.advisories.length > 0 ? <MatchRow {...match} /> : null;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: TONES.warning.border,
    backgroundColor: TONES.warning.background,
  },
  label: { flex: 1 },
});
