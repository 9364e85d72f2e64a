/** The content of the alarm sheet: the stop, the lead time, the computed alarm time, Set and Cancel. */
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { DEFAULT_LEAD_MIN } from "../../config/alarm.js";
import { useActiveAlarm, useSetAlarm } from "../../hooks/alarm/useAlarm.js";
import { useAppContext } from "../../hooks/useAppContext.js";
import { useHasElapsed } from "../../hooks/useHasElapsed.js";
import { useLocale } from "../../hooks/useLocale.js";
import { getFireTime } from "../../services/alarm.service.js";
import { needsExactAlarmSetup } from "../../services/alarmPermissions.service.js";
import { SPACING } from "../../theme/layout.js";
import { Button } from "../Button.js";
import { SectionHeading } from "../SectionHeading.js";
import { WrapRow } from "../WrapRow.js";
import { ExactAlarmDialog, ReplaceAlarmDialog } from "./AlarmDialogs.js";
import { AlarmErrorNote, AlarmHints } from "./AlarmNotes.js";
import { AlarmTargetPicker } from "./AlarmTargetPicker.js";
import { FireTimeSummary } from "./FireTimeSummary.js";
import { LeadTimePicker } from "./LeadTimePicker.js";

export function AlarmForm({ initialTargets, initialIndex, onClose }) {
  const context = useAppContext();
  const { t } = useLocale();
  // If the screen's list changed under the open sheet, targetIndex would select another stop.
  const [targets] = useState(initialTargets);
  const [targetIndex, setTargetIndex] = useState(initialIndex);
  const [leadMin, setLeadMin] = useState(DEFAULT_LEAD_MIN);
  const [dialog, setDialog] = useState(null);
  const activeAlarm = useActiveAlarm();
  const { mutate, error, isPending, isSuccess } = useSetAlarm();

  const target = targets[targetIndex];
  const fireAt = getFireTime(target.arrivalAt, leadMin);
  const isTooLate = useHasElapsed(fireAt);

  function closeDialog() {
    setDialog(null);
  }

  function submitAlarm() {
    closeDialog();
    mutate({ target, leadMin }, { onSuccess: () => onClose() });
  }

  function handleSetPress() {
    if (activeAlarm?.state === "scheduled") setDialog({ kind: "replace", alarm: activeAlarm });
    else if (needsExactAlarmSetup(context)) setDialog({ kind: "exactAlarm" });
    else submitAlarm();
  }

  return (
    <View style={styles.form}>
      <SectionHeading title={t("alarm.title")} />
      <AlarmTargetPicker targets={targets} selectedIndex={targetIndex} onChange={setTargetIndex} />
      <LeadTimePicker leadMin={leadMin} onChange={setLeadMin} />
      <FireTimeSummary fireAt={fireAt} isTooLate={isTooLate} />
      {error && <AlarmErrorNote error={error} />}
      <WrapRow gap={SPACING.sm}>
        <Button
          variant="outlined"
          label={t("common.cancel")}
          onPress={() => onClose()}
          style={styles.button}
        />
        <Button
          variant="primary"
          icon="alarm"
          label={t("alarm.set")}
          disabled={isTooLate || isPending || isSuccess}
          onPress={handleSetPress}
          style={styles.button}
        />
      </WrapRow>
      <AlarmHints />
      {dialog?.kind === "replace" && (
        <ReplaceAlarmDialog alarm={dialog.alarm} onConfirm={submitAlarm} onCancel={closeDialog} />
      )}
      {dialog?.kind === "exactAlarm" && <ExactAlarmDialog onConfirm={submitAlarm} onCancel={closeDialog} />}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
  button: { flexGrow: 1, flexBasis: 120 },
});
