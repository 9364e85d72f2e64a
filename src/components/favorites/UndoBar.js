/** Names the latest deleted favorite and offers Undo. It has no timeout, so a screen reader can always reach it. */
import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useFavoriteDescription } from "../../hooks/favorites/useFavoriteDescription.js";
import { useLocale } from "../../hooks/useLocale.js";
import { COLORS } from "../../theme/colors.js";
import { RADIUS, SPACING } from "../../theme/layout.js";
import { AppText } from "../AppText.js";
import { Button } from "../Button.js";
import { IconButton } from "../IconButton.js";

export function UndoBar({ favorite, onUndo, onDismiss }) {
  const { t } = useLocale();
  const { name } = useFavoriteDescription(favorite);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(t("favorites.deletedAnnouncement", { name }));
  }, [t, name, favorite.id]);
  return (
    <View style={styles.bar}>
      <AppText variant="captionStrong" color={COLORS.onPrimary} numberOfLines={2} style={styles.message}>
        {t("favorites.deleted", { name })}
      </AppText>
      <Button label={t("favorites.undo")} onPress={onUndo} />
      <IconButton
        icon="close"
        size={20}
        color={COLORS.onPrimary}
        label={t("favorites.dismiss")}
        onPress={onDismiss}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.text,
  },
  message: { flex: 1, paddingHorizontal: SPACING.md },
});
