/** A search box with a clear button. `label` is its placeholder and its name for screen readers. */
import { memo } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { useLocale } from "../hooks/useLocale.js";
import { COLORS } from "../theme/colors.js";
import { RADIUS, SPACING, TOUCH_TARGET } from "../theme/layout.js";
import { MAX_FONT_SCALE, TYPOGRAPHY } from "../theme/typography.js";
import { AppText } from "./AppText.js";
import { Icon } from "./Icon.js";
import { IconButton } from "./IconButton.js";

const MAX_SEARCH_LENGTH = 100;

export const SearchField = memo(function SearchField({ label, value, onChangeText, style, ...inputProps }) {
  const { t } = useLocale();
  return (
    <View style={[styles.field, style]}>
      <Icon name="search" size={18} />
      <View style={styles.content}>
        {/* The placeholder of a TextInput cannot wrap, so large text would cut it off. */}
        {value === "" && (
          <AppText aria-hidden variant="input" color={COLORS.textSubtle}>
            {label}
          </AppText>
        )}
        <TextInput
          role="searchbox"
          aria-label={label}
          value={value}
          onChangeText={onChangeText}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={MAX_SEARCH_LENGTH}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.input}
          {...inputProps}
        />
      </View>
      {value !== "" && (
        <IconButton
          icon="close-circle"
          size={20}
          color={COLORS.textSubtle}
          label={t("common.clearSearch")}
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  content: { flex: 1, justifyContent: "center", minHeight: TOUCH_TARGET, marginHorizontal: SPACING.sm },
  input: {
    position: "absolute",
    width: "100%",
    height: "100%",
    padding: 0,
    outlineWidth: 0,
    outlineStyle: "solid",
    ...TYPOGRAPHY.input,
    color: COLORS.text,
  },
});
