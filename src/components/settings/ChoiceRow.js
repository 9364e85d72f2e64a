/** One option of a setting. */
import { useLocale } from "../../hooks/useLocale.js";
import { formatList } from "../../i18n/valueFormats.js";
import { COLORS } from "../../theme/colors.js";
import { Icon } from "../Icon.js";
import { ListRow } from "../ListRow.js";

export function ChoiceRow({ title, subtitle, isSelected, onPress }) {
  const { t } = useLocale();
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      aria-label={formatList(t, [title, subtitle])}
      title={title}
      subtitle={subtitle}
      trailing={
        <Icon
          name={isSelected ? "checkmark-circle" : "ellipse-outline"}
          size={24}
          color={isSelected ? COLORS.primary : COLORS.textSubtle}
        />
      }
      onPress={onPress}
    />
  );
}
