/** The bottom tab bar. Each tab's `title` and Ionicons `iconName` come from its screen options. */
import { StyleSheet, View } from "react-native";
import { COLORS } from "../../theme/colors.js";
import { SPACING } from "../../theme/layout.js";
import { MAX_BAR_FONT_SCALE } from "../../theme/typography.js";
import { AppText } from "../AppText.js";
import { Icon } from "../Icon.js";
import { Touchable } from "../Touchable.js";

export function TabBar({ state, descriptors, navigation, insets }) {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title, iconName } = descriptors[route.key].options;
        const isSelected = index === state.index;
        const color = isSelected ? COLORS.primary : COLORS.textSubtle;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name, route.params)}
            style={styles.tab}
          >
            <Icon name={isSelected ? iconName : `${iconName}-outline`} size={23} color={color} />
            <AppText
              variant="small"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: "center", gap: 2, paddingVertical: SPACING.sm },
});
