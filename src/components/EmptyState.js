/** What a screen shows in place of content: the reason, and buttons for the next step. */
import { StyleSheet, View } from "react-native";
import { useLocale } from "../hooks/useLocale.js";
import { formatError } from "../i18n/valueFormats.js";
import { ACCENTS, COLORS } from "../theme/colors.js";
import { SPACING } from "../theme/layout.js";
import { AppText } from "./AppText.js";
import { Button } from "./Button.js";
import { IconSquare } from "./IconSquare.js";

export function EmptyState({ icon, color = ACCENTS.slate, title, message, children }) {
  return (
    <View style={styles.container}>
      <IconSquare icon={icon} color={color} size={56} />
      <AppText variant="heading" role="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText color={COLORS.textSecondary} style={styles.text}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

export function ErrorState({ title, error, onRetry, children }) {
  const { t } = useLocale();
  return (
    <EmptyState icon="alert-circle" color={ACCENTS.amber} title={title} message={formatError(t, error)}>
      {children}
      <Button icon="refresh" label={t("common.retry")} onPress={() => onRetry()} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  text: { textAlign: "center" },
});
