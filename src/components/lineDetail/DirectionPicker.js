/** A line's directions, by headsign. They are stacked because a headsign can fill the screen's width. */
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useLocale } from "../../hooks/useLocale.js";
import { formatDirection } from "../../i18n/lineFormats.js";
import { COLORS } from "../../theme/colors.js";
import { RowCard } from "../Card.js";
import { Icon } from "../Icon.js";
import { ListRow } from "../ListRow.js";

export const DirectionPicker = memo(function DirectionPicker({ directionNames, directionId, onChange }) {
  const { t } = useLocale();
  return (
    <View role="radiogroup">
      <RowCard>
        {directionNames.map((name) => {
          const isSelected = name.id === directionId;
          const title = formatDirection(t, name);
          return (
            <ListRow
              key={name.id}
              role="radio"
              aria-checked={isSelected}
              aria-label={title}
              leading={
                isSelected ? (
                  <Icon name="radio-button-on" color={COLORS.primary} />
                ) : (
                  <Icon name="radio-button-off" />
                )
              }
              title={title}
              trailing={false}
              onPress={() => onChange(name.id)}
              style={isSelected && styles.selectedRow}
            />
          );
        })}
      </RowCard>
    </View>
  );
});

const styles = StyleSheet.create({
  selectedRow: { backgroundColor: COLORS.primaryTint },
});
