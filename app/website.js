/** The in-app web view. Its parameters select a known page and are never a URL; see `getWebsitePath`. */
import { Redirect, useLocalSearchParams } from "expo-router";
import { ScheduleGate } from "../src/components/ScheduleGate.js";
import { AgencyWebsite } from "../src/components/website/AgencyWebsite.js";
import { Fares } from "../src/components/website/Fares.js";
import { useLocale } from "../src/hooks/useLocale.js";
import { useActiveSystem } from "../src/hooks/useSystems.js";
import { parseIntegerParameter } from "../src/utils/routerPaths.js";

export default function WebsiteScreen() {
  const { t } = useLocale();
  const { page, fareIndex, source, advisoryId } = useLocalSearchParams();
  const system = useActiveSystem();
  if (!system) return <Redirect href="/systems" />;
  if (page !== "fares")
    return <AgencyWebsite system={system} advisoryId={advisoryId} sourceFormat={source} />;
  return (
    <ScheduleGate title={t("more.fares")}>
      <Fares fareIndex={parseIntegerParameter(fareIndex)} />
    </ScheduleGate>
  );
}
