/** Tinted notes. */
import { StyleSheet, View } from "react-native";
import { useIsConnected } from "../hooks/useIsConnected.js";
import { useLocale } from "../hooks/useLocale.js";
import { formatError } from "../i18n/valueFormats.js";
import { TONES } from "../theme/colors.js";
import { RADIUS, SPACING } from "../theme/layout.js";
import { AppText } from "./AppText.js";
import { Button } from "./Button.js";
import { Icon } from "./Icon.js";

const TONE_ICONS = {
  neutral: "information-circle-outline",
  info: "information-circle-outline",
  success: "checkmark-circle-outline",
  warning: "warning-outline",
  error: "alert-circle-outline",
};

/** `children` are the note's buttons. */
export function Note({ tone = "info", icon = TONE_ICONS[tone], message, style, children }) {
  const { background, border, text } = TONES[tone];
  return (
    <View style={[styles.note, { backgroundColor: background, borderColor: border }, style]}>
      <View style={styles.content}>
        <Icon name={icon} size={18} color={text} />
        <AppText variant="captionStrong" color={text} style={styles.message} accessibilityLiveRegion="polite">
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

/** Shows `message` only while the device is offline. */
export function OfflineNote({ message }) {
  return useIsConnected() ? null : <Note tone="warning" icon="cloud-offline-outline" message={message} />;
}

export function ErrorNote({ error, onRetry }) {
  const { t } = useLocale();
  return (
    <Note tone="error" message={formatError(t, error)}>
      <Button variant="outlined" icon="refresh" label={t("common.retry")} onPress={() => onRetry()} />
    </Note>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  content: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, flexGrow: 1, flexBasis: 200 },
  message: { flex: 1 },
});
