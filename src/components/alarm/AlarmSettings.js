/** The alarm section of Settings: the test alarm and, on Android, the link to the exact-alarm page. */
import { useState } from "react";
import { useTestAlarm } from "../../hooks/alarm/useAlarm.js";
import { useAppContext } from "../../hooks/useAppContext.js";
import { useLocale } from "../../hooks/useLocale.js";
import { needsExactAlarmSetup } from "../../services/alarmPermissions.service.js";
import { RowCard } from "../Card.js";
import { IconSquare } from "../IconSquare.js";
import { ListRow } from "../ListRow.js";
import { SectionHeading } from "../SectionHeading.js";
import { ExactAlarmDialog } from "./AlarmDialogs.js";
import { AlarmErrorNote, AlarmHints } from "./AlarmNotes.js";

export function AlarmSettings() {
  const context = useAppContext();
  const { t } = useLocale();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { mutate, error, isPending } = useTestAlarm();

  function startTest() {
    setIsDialogOpen(false);
    mutate();
  }

  return (
    <>
      <SectionHeading title={t("alarm.title")} />
      <RowCard>
        <ListRow
          aria-label={t("alarm.test.title")}
          leading={<IconSquare icon="alarm" />}
          title={t("alarm.test.title")}
          subtitle={t("alarm.test.hint")}
          disabled={isPending}
          onPress={() => (needsExactAlarmSetup(context) ? setIsDialogOpen(true) : startTest())}
        />
      </RowCard>
      {error && <AlarmErrorNote error={error} />}
      <AlarmHints />
      {isDialogOpen && <ExactAlarmDialog onConfirm={startTest} onCancel={() => setIsDialogOpen(false)} />}
    </>
  );
}
