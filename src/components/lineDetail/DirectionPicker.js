/** A line's directions, by headsign. They are stacked because a headsign can fill the screen's width. */
import { memo } from "react";
import { View } from "react-native";
import { useLocale } from "../../hooks/useLocale.js";
import { formatDirection } from "../../i18n/lineFormats.js";
import { RowCard } from "../Card.js";
import { RadioRow } from "../RadioRow.js";

export const DirectionPicker = memo(function DirectionPicker({ directionNames, directionId, onChange }) {
  const { t } = useLocale();
  return (
    <View role="radiogroup">
      <RowCard>
        {directionNames.map((name) => (
          <RadioRow
            key={name.id}
            title={formatDirection(t, name)}
            isSelected={name.id === directionId}
            onPress={() => onChange(name.id)}
          />
        ))}
      </RowCard>
    </View>
  );
});
