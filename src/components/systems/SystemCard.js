/** One system in the picker, with the progress or the failure of its install. */
import { StyleSheet, View } from "react-native";
import { useLocale } from "../../hooks/useLocale.js";
import { formatByteCount, formatList, joinDetails } from "../../i18n/valueFormats.js";
import { COLORS } from "../../theme/colors.js";
import { SPACING } from "../../theme/layout.js";
import { AppText } from "../AppText.js";
import { Button } from "../Button.js";
import { RowCard } from "../Card.js";
import { Icon, MODE_ICONS } from "../Icon.js";
import { IconSquare } from "../IconSquare.js";
import { ListRow } from "../ListRow.js";
import { ErrorNote } from "../Note.js";
import { Pill } from "../Pill.js";
import { ProgressBar } from "../ProgressBar.js";
import { WrapRow } from "../WrapRow.js";

/** `install` is the picker's one progress task, which may be for another system. */
export function SystemCard({ system, install }) {
  const { t } = useLocale();
  const isSelected = install.input?.id === system.id;
  const isBusy = install.isRunning || install.isSuccess;
  const size = t("systems.approximateSize", { size: formatByteCount(t, system.approximateDatabaseBytes) });
  const modeNames = system.modes.map((mode) => t(`common.modes.${mode}`));
  return (
    <RowCard>
      <ListRow
        leading={<IconSquare icon={MODE_ICONS[system.modes[0]]} size={48} />}
        title={system.name}
        subtitle={joinDetails([system.region, size])}
        trailing={<Icon name="download-outline" size={22} color={COLORS.primary} />}
        aria-label={formatList(t, [system.name, system.region, ...modeNames, size])}
        disabled={isBusy && !isSelected}
        onPress={() => !isBusy && install.start(system)}
      >
        <WrapRow>
          {modeNames.map((modeName) => (
            <Pill key={modeName} tone="info" label={modeName} />
          ))}
        </WrapRow>
      </ListRow>
      {isSelected && isBusy && (
        <View style={styles.section}>
          <ProgressBar label={t("systems.installing")} percent={install.percent} />
          <AppText variant="caption" color={COLORS.textSecondary}>
            {t("systems.keepOpen")}
          </AppText>
          <Button
            variant="outlined"
            label={t("common.cancel")}
            disabled={install.isSuccess}
            onPress={install.cancel}
          />
        </View>
      )}
      {isSelected && install.error && (
        <View style={styles.section}>
          <ErrorNote error={install.error} onRetry={() => install.start(system)} />
        </View>
      )}
      {Boolean(system.credit) && (
        <AppText variant="caption" color={COLORS.textSecondary} style={styles.section}>
          {system.credit}
        </AppText>
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, padding: SPACING.md },
});
