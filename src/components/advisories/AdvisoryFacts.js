/** The lines that an advisory names, and its date or future start. */
import { listAdvisorySubjects } from "../../advisories/advisoryMatching.js";
import { useSchedule } from "../../hooks/useSchedule.js";
import { COLORS } from "../../theme/colors.js";
import { AppText } from "../AppText.js";
import { LineBadge } from "../LineBadge.js";
import { WrapRow } from "../WrapRow.js";

export function AdvisoryDate({ dateText, startText }) {
  if (!startText && !dateText) return null;
  return (
    <AppText variant="captionStrong" color={startText ? COLORS.primaryText : COLORS.textSubtle}>
      {startText || dateText}
    </AppText>
  );
}

export function AdvisoryLines({ advisory, isSmall, style }) {
  const { lines } = listAdvisorySubjects(useSchedule(), advisory);
  if (lines.length === 0) return null;
  return (
    <WrapRow style={style}>
      {lines.map((line) => (
        <LineBadge key={line.id} line={line} isSmall={isSmall} />
      ))}
    </WrapRow>
  );
}
