/** The system picker. */
import { useState } from "react";
import { AppText } from "../src/components/AppText.js";
import { OfflineNote } from "../src/components/Note.js";
import { Screen, ScreenScroll } from "../src/components/Screen.js";
import { SectionHeading } from "../src/components/SectionHeading.js";
import { StoreRecoveryNote } from "../src/components/shell/StoreRecovery.js";
import { AddSystemCard } from "../src/components/systems/AddSystemCard.js";
import { SystemCard } from "../src/components/systems/SystemCard.js";
import { useOpenStopsAfterInstall } from "../src/hooks/systems/useOpenStopsAfterInstall.js";
import { useSystemInstall } from "../src/hooks/systems/useSystemInstall.js";
import { useLocale } from "../src/hooks/useLocale.js";
import { useActiveInstalledSystem, useSystems } from "../src/hooks/useSystems.js";
import { COLORS } from "../src/theme/colors.js";

export default function SystemsScreen() {
  const { t } = useLocale();
  const systems = useSystems();
  const install = useSystemInstall();
  useOpenStopsAfterInstall(install);
  const hasNoSystem = useActiveInstalledSystem() === null;
  // Removing the last system returns to the first run, whose header stays when the install completes.
  const [isFirstRun, setIsFirstRun] = useState(hasNoSystem);
  if (hasNoSystem && !isFirstRun) setIsFirstRun(true);
  return (
    <Screen
      kind={isFirstRun ? "root" : "detail"}
      title={t(isFirstRun ? "systems.welcomeTitle" : "systems.switchTitle")}
    >
      <ScreenScroll>
        {isFirstRun && <AppText color={COLORS.textSecondary}>{t("systems.introduction")}</AppText>}
        <StoreRecoveryNote storeName="systems" />
        <OfflineNote message={t("systems.offline")} />
        <SectionHeading title={t("systems.choose")} />
        {systems.map((system) => (
          <SystemCard key={system.id} system={system} install={install} />
        ))}
        <SectionHeading title={t("systems.addTitle")} />
        <AddSystemCard install={install} />
      </ScreenScroll>
    </Screen>
  );
}
