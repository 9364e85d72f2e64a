/** The full text of an advisory. `getAdvisoryPath` builds its path. */
import { useLocalSearchParams } from "expo-router";
import { AdvisoryDetail } from "../../src/components/advisories/AdvisoryDetail.js";
import { ScheduleGate } from "../../src/components/ScheduleGate.js";
import { useLocale } from "../../src/hooks/useLocale.js";

export default function AdvisoryScreen() {
  const { t } = useLocale();
  const { advisoryId } = useLocalSearchParams();
  return (
    <ScheduleGate title={t("advisories.detailTitle")}>
      <AdvisoryDetail advisoryId={advisoryId} />
    </ScheduleGate>
  );
}
