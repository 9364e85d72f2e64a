/** The More tab. It reads only stored records, so it also works when the schedule is unreadable. */
import { Redirect } from "expo-router";
import { AppText } from "../../src/components/AppText.js";
import { MoreMenu } from "../../src/components/more/MoreMenu.js";
import { Screen, ScreenScroll } from "../../src/components/Screen.js";
import { StoreRecoveryNote } from "../../src/components/shell/StoreRecovery.js";
import { SyncCard } from "../../src/components/sync/SyncCard.js";
import { useLocale } from "../../src/hooks/useLocale.js";
import { useActiveInstalledSystem, useActiveSystem } from "../../src/hooks/useSystems.js";
import { RIDER_STORE_NAMES } from "../../src/store/createStores.js";
import { COLORS } from "../../src/theme/colors.js";

export default function MoreScreen() {
  const { t } = useLocale();
  const system = useActiveSystem();
  const installedSystem = useActiveInstalledSystem();
  if (!system) return <Redirect href="/systems" />;
  return (
    <Screen kind="tab" title={t("more.title")}>
      <ScreenScroll>
        {RIDER_STORE_NAMES.map((storeName) => (
          <StoreRecoveryNote key={storeName} storeName={storeName} />
        ))}
        <SyncCard system={system} installedSystem={installedSystem} />
        {Boolean(system.credit) && (
          <AppText variant="caption" color={COLORS.textSecondary}>
            {system.credit}
          </AppText>
        )}
        <MoreMenu />
      </ScreenScroll>
    </Screen>
  );
}
