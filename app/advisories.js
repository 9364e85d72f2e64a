/** Service Advisories. `getAdvisoriesPath` builds the path of a restricted list. */
import { useLocalSearchParams } from "expo-router";
import { AdvisoryList } from "../src/components/advisories/AdvisoryList.js";
import { ScheduleGate } from "../src/components/ScheduleGate.js";
import { useLocale } from "../src/hooks/useLocale.js";
import { parseAdvisoryIds } from "../src/utils/advisoryPaths.js";

export default function AdvisoriesScreen() {
  const { t } = useLocale();
  const { ids } = useLocalSearchParams();
  return (
    <ScheduleGate title={t("advisories.title")}>
      <AdvisoryList key={ids} initialIds={parseAdvisoryIds(ids)} />
    </ScheduleGate>
  );
}
