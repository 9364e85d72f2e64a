/** The From and To fields, and Swap. */
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useEndpointName } from "../../hooks/planner/useEndpointName.js";
import { useLocale } from "../../hooks/useLocale.js";
import { formatList } from "../../i18n/valueFormats.js";
import { COLORS } from "../../theme/colors.js";
import { RADIUS, SPACING } from "../../theme/layout.js";
import { getEndpointPickerPath } from "../../utils/plannerPaths.js";
import { AppText } from "../AppText.js";
import { Card } from "../Card.js";
import { Icon } from "../Icon.js";
import { IconButton } from "../IconButton.js";
import { Touchable } from "../Touchable.js";

const FIELD_ICONS = { from: "radio-button-on", to: "location" };

function EndpointField({ field, endpoint, modes }) {
  const { t } = useLocale();
  const name = useEndpointName(endpoint);
  const label = t(`planner.${field}.label`);
  const value = name ?? t(`planner.${field}.prompt`);
  return (
    <Touchable
      aria-label={formatList(t, [label, value])}
      onPress={() => router.navigate(getEndpointPickerPath({ field, modes }))}
      style={styles.field}
    >
      <Icon name={FIELD_ICONS[field]} color={COLORS.primary} />
      <View style={styles.column}>
        <AppText variant="small" color={COLORS.textSubtle}>
          {label}
        </AppText>
        <AppText variant={name ? "label" : "body"} color={name ? COLORS.text : COLORS.textSubtle}>
          {value}
        </AppText>
      </View>
    </Touchable>
  );
}

export function EndpointFields({ from, to, modes, onSwap }) {
  const { t } = useLocale();
  return (
    <Card style={styles.card}>
      <View style={styles.column}>
        <EndpointField field="from" endpoint={from} modes={modes} />
        <View style={styles.divider} />
        <EndpointField field="to" endpoint={to} modes={modes} />
      </View>
      <IconButton
        icon="swap-vertical"
        size={20}
        color={COLORS.primary}
        label={t("planner.swap")}
        disabled={!from && !to}
        onPress={onSwap}
        style={styles.swapButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    padding: 0,
    paddingHorizontal: SPACING.md,
  },
  column: { flex: 1 },
  field: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingVertical: SPACING.sm },
  divider: { height: 1, marginLeft: 32, backgroundColor: COLORS.border },
  swapButton: { borderRadius: RADIUS.pill, backgroundColor: COLORS.primaryTint },
});
