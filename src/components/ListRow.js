/** A row of a card: a leading view, a title with details, and a trailing view. With `onPress` it is a button. */
import { StyleSheet, View } from "react-native";
import { COLORS } from "../theme/colors.js";
import { SPACING } from "../theme/layout.js";
import { AppText } from "./AppText.js";
import { Icon } from "./Icon.js";
import { Touchable } from "./Touchable.js";

export function ListRow({ leading, title, subtitle, trailing, children, style, ...containerProps }) {
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {leading}
      <View style={styles.content}>
        <AppText variant="label">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color={COLORS.textSecondary}>
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing ?? (containerProps.onPress && <Icon name="chevron-forward" size={18} />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.md },
  content: { flex: 1, gap: 2 },
});
