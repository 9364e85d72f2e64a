/** A stop in a list, with the code, direction of travel and lines that tell it from others of its name. */
import { memo } from "react";
import { StyleSheet } from "react-native";
import { useStopDescription } from "../hooks/stops/useStopDescription.js";
import { useLocale } from "../hooks/useLocale.js";
import { formatList, joinDetails } from "../i18n/valueFormats.js";
import { COLORS } from "../theme/colors.js";
import { formatLineName } from "../utils/displayNames.js";
import { AppText } from "./AppText.js";
import { MODE_ICONS } from "./Icon.js";
import { IconSquare } from "./IconSquare.js";
import { LineBadge } from "./LineBadge.js";
import { ListRow } from "./ListRow.js";
import { WrapRow } from "./WrapRow.js";

const MAX_BADGE_COUNT = 6;

/** `onSelect` receives the stop and the mode. */
export const StopRow = memo(function StopRow({ stop, mode, day, onSelect }) {
  const { t } = useLocale();
  const { name, details, lines } = useStopDescription({ stop, mode, day });
  const lineNames = t("stops.lines", {
    count: lines.length,
    names: formatList(t, lines.map(formatLineName)),
  });
  return (
    <ListRow
      leading={<IconSquare icon={MODE_ICONS[mode]} />}
      title={name}
      subtitle={joinDetails(details)}
      aria-label={formatList(t, [name, ...details, lineNames])}
      onPress={() => onSelect(stop, mode)}
    >
      <WrapRow style={styles.lines}>
        {lines.slice(0, MAX_BADGE_COUNT).map((line) => (
          <LineBadge key={line.index} line={line} isSmall />
        ))}
        {lines.length > MAX_BADGE_COUNT && (
          <AppText variant="small" color={COLORS.textSecondary}>
            {t("stops.moreLines", { count: lines.length - MAX_BADGE_COUNT })}
          </AppText>
        )}
      </WrapRow>
    </ListRow>
  );
});

const styles = StyleSheet.create({
  lines: { marginTop: 2 },
});
