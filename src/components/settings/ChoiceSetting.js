/** A setting with a heading, a radio group and a hint. */
import { View } from "react-native";
import { COLORS } from "../../theme/colors.js";
import { AppText } from "../AppText.js";
import { RowCard } from "../Card.js";
import { RadioRow } from "../RadioRow.js";
import { SectionHeading } from "../SectionHeading.js";

/** `options` is an array of `{ value, title, subtitle }`. */
export function ChoiceSetting({ title, hint, options, selectedValue, onChange }) {
  return (
    <>
      <SectionHeading title={title} />
      <View role="radiogroup" aria-label={title}>
        <RowCard>
          {options.map((option) => (
            <RadioRow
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
