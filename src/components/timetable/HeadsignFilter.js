/** One line's headsigns with their marks. Selecting one hides the departures of the others. */
import { useWindowDimensions } from "react-native";
import { useLocale } from "../../hooks/useLocale.js";
import { joinDetails } from "../../i18n/valueFormats.js";
import { formatName } from "../../utils/displayNames.js";
import { Button } from "../Button.js";
import { HorizontalScroll } from "../HorizontalScroll.js";

/** The largest share of the screen's width that an option takes, so that the next one is partly visible. */
const MAX_OPTION_WIDTH_SHARE = 0.6;

/** `headsign` is the selected headsign, or null for all. */
export function HeadsignFilter({ legend, headsign, onChange }) {
  const { t } = useLocale();
  const maxWidth = useWindowDimensions().width * MAX_OPTION_WIDTH_SHARE;
  return (
    <HorizontalScroll>
      {legend.map((entry) => {
        const isSelected = entry.headsign === headsign;
        const name = formatName(entry.headsign);
        return (
          <Button
            key={entry.headsign}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={t("timetable.onlyDestination", { headsign: name })}
            variant={isSelected ? "tinted" : "outlined"}
            icon={isSelected ? "checkbox" : "square-outline"}
            label={joinDetails([entry.mark, name])}
            onPress={() => onChange(isSelected ? null : entry.headsign)}
            style={{ maxWidth }}
          />
        );
      })}
    </HorizontalScroll>
  );
}
