/** The system picker. */
import { useState } from "react";
import { AppText } from "../src/components/AppText.js";
import { OfflineNote } from "../src/components/Note.js";
import { Screen, ScreenScroll } from "../src/components/Screen.js";
import { SectionHeading } from "../src/components/SectionHeading.js";
import { SystemCard } from "../src/components/systems/SystemCard.js";
import { useLocale } from "../src/hooks/useLocale.js";
import { useSystemInstall } from "../src/hooks/useSystemInstall.js";
import { useActiveInstalledSystem, useSystems } from "../src/hooks/useSystems.js";
import { COLORS } from "../src/theme/colors.js";

export default function SystemsScreen() {
  const { t } = useLocale();
  const systems = useSystems();
  const install = useSystemInstall();
  // The header stays as it is when the first install completes.
  const [isFirstRun] = useState(useActiveInstalledSystem() === null);
  return (
    <Screen
      kind={isFirstRun ? "root" : "detail"}
      title={t(isFirstRun ? "systems.welcomeTitle" : "systems.switchTitle")}
    >
      <ScreenScroll>
        <AppText color={COLORS.textSecondary}>{t("systems.introduction")}</AppText>
        <OfflineNote message={t("systems.offline")} />
        <SectionHeading title={t("systems.choose")} />
        {systems.map((system) => (
          <SystemCard key={system.id} system={system} install={install} />
        ))}
      </ScreenScroll>
    </Screen>
  );
}
