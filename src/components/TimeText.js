/** A clock time in the agency time zone, with large figures and a small AM or PM. */
import { useLocale } from "../hooks/useLocale.js";
import { useSchedule } from "../hooks/useSchedule.js";
import { getTimeParts, markApproximateTime } from "../i18n/timeFormats.js";
import { TABULAR_FIGURES, TYPOGRAPHY } from "../theme/typography.js";
import { AppText } from "./AppText.js";

export function TimeText({ at, isApproximate = false, variant = "time", color }) {
  const { t } = useLocale();
  const parts = getTimeParts(t, useSchedule().feed.timezone, at);
  const text = markApproximateTime(t, t("formats.time", parts), isApproximate);
  // The period precedes the figures in some languages.
  const [textBefore, textAfter] = text.split(parts.period);
  return (
    <AppText variant={variant} color={color} style={TABULAR_FIGURES}>
      {textBefore}
      <AppText variant="small" color={color} style={{ lineHeight: TYPOGRAPHY[variant].lineHeight }}>
        {parts.period}
      </AppText>
      {textAfter}
    </AppText>
  );
}
