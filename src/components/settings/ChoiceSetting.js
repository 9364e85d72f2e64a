/** A setting with a heading, a radio group and a hint. */
import { View } from "react-native";
import { COLORS } from "../../theme/colors.js";
import { AppText } from "../AppText.js";
import { RowCard } from "../Card.js";
import { SectionHeading } from "../SectionHeading.js";
import { ChoiceRow } from "./ChoiceRow.js";

/** `options` is an array of `{ value, title, subtitle }`. */
export function ChoiceSetting({ title, hint, options, selectedValue, onChange }) {
  return (
    <>
      <SectionHeading title={title} />
      <View role="radiogroup" aria-label={title}>
        <RowCard>
          {options.map((option) => (
            <ChoiceRow
              key={String(option.value)}
              title={option.title}
              subtitle={option.subtitle}
              isSelected={option.value === selectedValue}
              onPress={() => onChange(option.value)}
            />
          ))}
        </RowCard>
      </View>
      <AppText variant="caption" color={COLORS.textSecondary}>
        {hint}
      </AppText>
    </>
  );
}
