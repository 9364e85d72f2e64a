/** One system in the picker. A tap switches to it if it is installed, and installs it otherwise. */
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useLocale } from "../../hooks/useLocale.js";
import { useStoreUpdate } from "../../hooks/useStoreUpdate.js";
import { useActiveSystem, useInstalledSystem } from "../../hooks/useSystems.js";
import { formatCatalogName } from "../../i18n/catalogFormats.js";
import { formatByteCount, formatList, joinDetails } from "../../i18n/valueFormats.js";
import { setActiveSystem } from "../../store/systems.store.js";
import { COLORS } from "../../theme/colors.js";
import { SPACING } from "../../theme/layout.js";
import { AppText } from "../AppText.js";
import { RowCard } from "../Card.js";
import { Icon, MODE_ICONS } from "../Icon.js";
import { IconSquare } from "../IconSquare.js";
import { ListRow } from "../ListRow.js";
import { Pill } from "../Pill.js";
import { WrapRow } from "../WrapRow.js";
import { hasInstallStatus, InstallStatus } from "./InstallStatus.js";
import { RemoveSystemButton } from "./RemoveSystemButton.js";

function formatSize(t, system, installedSystem) {
  if (!installedSystem)
    return t("systems.approximateSize", { size: formatByteCount(t, system.approximateDatabaseBytes) });
  return formatByteCount(t, installedSystem.current.byteCount + (installedSystem.pending?.byteCount ?? 0));
}

/** `install` is the picker's one progress task, which may be for another system. */
export function SystemCard({ system, install }) {
  const { t } = useLocale();
  const installedSystem = useInstalledSystem(system.id);
  const isActive = useActiveSystem()?.id === system.id;
  const updateSystems = useStoreUpdate("systems");
  const isSelected = install.input?.id === system.id;
  const name = formatCatalogName(t, system.name);
  const region = formatCatalogName(t, system.region);
  const size = formatSize(t, system, installedSystem);
  const modeNames = system.modes.map((mode) => t(`common.modes.${mode}`));
  const status = installedSystem && t(isActive ? "systems.active" : "systems.installed");

  async function selectSystem() {
    if (install.isBusy) return;
    if (!installedSystem) install.start(system);
    else if (await updateSystems((state) => setActiveSystem(state, system.id))) router.dismissTo("/stops");
  }

  return (
    <RowCard>
      <View style={styles.header}>
        <ListRow
          leading={<IconSquare icon={MODE_ICONS[system.modes[0]]} size={48} />}
          title={name}
          subtitle={joinDetails([region, size])}
          trailing={!installedSystem && <Icon name="download-outline" size={22} color={COLORS.primary} />}
          aria-label={formatList(t, [name, region, ...modeNames, size, status])}
          disabled={install.isBusy && !isSelected}
          onPress={selectSystem}
          style={styles.row}
        >
          <WrapRow>
            {modeNames.map((modeName) => (
              <Pill key={modeName} tone="info" label={modeName} />
            ))}
            {status && <Pill tone={isActive ? "success" : "neutral"} label={status} />}
          </WrapRow>
        </ListRow>
        {installedSystem && <RemoveSystemButton system={system} disabled={install.isBusy} />}
      </View>
      {isSelected && hasInstallStatus(install) && <InstallStatus install={install} />}
      {Boolean(system.credit) && (
        <AppText variant="caption" color={COLORS.textSecondary} style={styles.credit}>
          {system.credit}
        </AppText>
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center" },
  row: { flex: 1 },
  credit: { padding: SPACING.md },
});
