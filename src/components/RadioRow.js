/** One option of a radio group, as a row of a card. It takes the props of `ListRow`. */
import { StyleSheet } from "react-native";
import { useLocale } from "../hooks/useLocale.js";
import { formatList } from "../i18n/valueFormats.js";
import { COLORS } from "../theme/colors.js";
import { Icon } from "./Icon.js";
import { ListRow } from "./ListRow.js";

export function RadioRow({ isSelected, ...rowProps }) {
  const { t } = useLocale();
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      aria-label={formatList(t, [rowProps.title, rowProps.subtitle])}
      leading={
        isSelected ? <Icon name="radio-button-on" color={COLORS.primary} /> : <Icon name="radio-button-off" />
      }
      trailing={false}
      style={isSelected && styles.selectedRow}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  selectedRow: { backgroundColor: COLORS.primaryTint },
});
