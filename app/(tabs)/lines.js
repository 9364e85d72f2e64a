/** The Lines tab. */
import { LineBrowser } from "../../src/components/lines/LineBrowser.js";
import { ScheduleGate } from "../../src/components/ScheduleGate.js";
import { useLocale } from "../../src/hooks/useLocale.js";

export default function LinesScreen() {
  const { t } = useLocale();
  return (
    <ScheduleGate kind="tab" title={t("lines.title")}>
      <LineBrowser />
    </ScheduleGate>
  );
}
