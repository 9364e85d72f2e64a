/** A row of a card: a leading view, a title with details, and a trailing view. With `onPress` it is a button. */
import { StyleSheet, View } from "react-native";
import { useHasLargeText } from "../hooks/useFontScale.js";
import { COLORS } from "../theme/colors.js";
import { SPACING } from "../theme/layout.js";
import { AppText } from "./AppText.js";
import { Icon } from "./Icon.js";
import { Touchable } from "./Touchable.js";

/** `badge` and `accessory` are a leading and a trailing view with text. With large text they go above and below. */
export function ListRow({
  leading,
  badge,
  title,
  subtitle,
  accessory,
  trailing,
  children,
  style,
  ...containerProps
}) {
  const Container = containerProps.onPress ? Touchable : View;
  const isStacked = useHasLargeText();
  const hasChevron = containerProps.onPress && !accessory && !isStacked;
  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {leading}
      {!isStacked && badge}
      <View style={styles.content}>
        {isStacked && badge && <View style={styles.stackedView}>{badge}</View>}
        <AppText variant="label">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color={COLORS.textSecondary}>
            {subtitle}
          </AppText>
        ) : null}
        {children}
        {isStacked && accessory && <View style={styles.stackedView}>{accessory}</View>}
      </View>
      {!isStacked && accessory}
      {trailing ?? (hasChevron && <Icon name="chevron-forward" size={18} />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.md },
  content: { flex: 1, gap: 2 },
  stackedView: { alignItems: "flex-start", paddingVertical: 2 },
});
