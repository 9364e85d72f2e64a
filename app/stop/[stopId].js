/** Stop detail. `getStopPath` builds its path. */
import { useLocalSearchParams } from "expo-router";
import { ScheduleGate } from "../../src/components/ScheduleGate.js";
import { StopDetail } from "../../src/components/stopDetail/StopDetail.js";
import { useLocale } from "../../src/hooks/useLocale.js";
import { decodeIdParameter, parseIntegerParameter } from "../../src/utils/routerPaths.js";

export default function StopScreen() {
  const { t } = useLocale();
  const { stopId, mode, lineId, at } = useLocalSearchParams();
  return (
    <ScheduleGate title={t("stopDetail.title")}>
      <StopDetail
        key={JSON.stringify([stopId, mode, lineId, at])}
        stopId={decodeIdParameter(stopId)}
        requestedMode={mode}
        initialLineId={decodeIdParameter(lineId)}
        initialAt={parseIntegerParameter(at)}
      />
    </ScheduleGate>
  );
}
