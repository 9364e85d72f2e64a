/** Line detail. `getLinePath` builds its path. */
import { useLocalSearchParams } from "expo-router";
import { LineDetail } from "../../src/components/lineDetail/LineDetail.js";
import { ScheduleGate } from "../../src/components/ScheduleGate.js";
import { useLocale } from "../../src/hooks/useLocale.js";
import { decodeIdParameter } from "../../src/utils/routerPaths.js";

export default function LineScreen() {
  const { t } = useLocale();
  const { lineId } = useLocalSearchParams();
  return (
    <ScheduleGate title={t("lines.detailTitle")}>
      <LineDetail lineId={decodeIdParameter(lineId)} />
    </ScheduleGate>
  );
}
