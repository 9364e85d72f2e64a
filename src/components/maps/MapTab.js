/** The Map tab: the network map above the list of the agency's system maps. */
import { ScrollView, StyleSheet } from "react-native";
import { useLocale } from "../../hooks/useLocale.js";
import { useActiveSystem } from "../../hooks/useSystems.js";
import { formatCatalogName } from "../../i18n/catalogFormats.js";
import { COLORS } from "../../theme/colors.js";
import { ModeSwitch } from "../ModeSwitch.js";
import { Screen, ScreenControls } from "../Screen.js";
import { StoreRecoveryNote } from "../shell/StoreRecovery.js";
import { NetworkMap } from "./NetworkMap.js";
import { SystemMapRow } from "./SystemMapRow.js";

export function MapTab() {
  const { t } = useLocale();
  const system = useActiveSystem();
  return (
    <Screen
      kind="tab"
      title={t("maps.title")}
      subtitle={formatCatalogName(t, system.name)}
      action={<ModeSwitch />}
    >
      <ScreenControls>
        <StoreRecoveryNote storeName="maps" />
      </ScreenControls>
      <NetworkMap />
      {system.mapAssets.length > 0 && (
        <ScrollView alwaysBounceVertical={false} style={styles.systemMaps}>
          {system.mapAssets.map((asset) => (
            <SystemMapRow key={asset.id} systemId={system.id} asset={asset} />
          ))}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  systemMaps: {
    flexGrow: 0,
    maxHeight: "40%",
    borderTopWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
});
