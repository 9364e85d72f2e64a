/** The bottom tab bar. */
import { StyleSheet, View } from "react-native";
import { useLocale } from "../../hooks/useLocale.js";
import { useHasUpdate } from "../../hooks/useSystems.js";
import { formatList } from "../../i18n/valueFormats.js";
import { COLORS } from "../../theme/colors.js";
import { RADIUS, SPACING } from "../../theme/layout.js";
import { MAX_BAR_FONT_SCALE } from "../../theme/typography.js";
import { AppText } from "../AppText.js";
import { Icon } from "../Icon.js";
import { Touchable } from "../Touchable.js";

/** The Ionicons name of each tab, in the order of the bar. */
const TAB_ICONS = {
  map: "map",
  lines: "git-branch",
  stops: "location",
  route: "navigate",
  favorites: "star",
  more: "grid",
};

export function TabBar({ state, navigation, insets }) {
  const { t } = useLocale();
  const hasUpdate = useHasUpdate();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {Object.entries(TAB_ICONS).map(([name, iconName]) => {
        const title = t(`shell.tabs.${name}`);
        const isSelected = name === state.routes[state.index].name;
        const color = isSelected ? COLORS.primary : COLORS.textSubtle;
        const hasBadge = name === "more" && hasUpdate;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={formatList(t, [title, hasBadge && t("shell.updateAvailable")])}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name, undefined, { merge: true })}
            style={styles.tab}
          >
            <View>
              <Icon name={isSelected ? iconName : `${iconName}-outline`} size={23} color={color} />
              {hasBadge && <View style={styles.badge} />}
            </View>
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
  badge: {
    position: "absolute",
    top: -3,
    right: -6,
    width: 13,
    height: 13,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: COLORS.surface,
    backgroundColor: COLORS.danger,
  },
});
