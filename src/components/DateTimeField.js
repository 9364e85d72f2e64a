/** Buttons that choose a date and a time in the agency time zone, and a Now button. */
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useAdapters } from "../hooks/useAppContext.js";
import { useLocale } from "../hooks/useLocale.js";
import { useNow } from "../hooks/useNow.js";
import { useSchedule } from "../hooks/useSchedule.js";
import { formatRelativeDate, formatTime } from "../i18n/timeFormats.js";
import { SPACING } from "../theme/layout.js";
import { getInstant, getLocalDay, getLocalTime } from "../utils/timeZones.js";
import { Button } from "./Button.js";
import { WrapRow } from "./WrapRow.js";

/** `chosenAt` is an instant, or null to follow the clock. `hasTime={false}` leaves only the date. */
export function DateTimeField({ chosenAt, onChange, hasTime = true }) {
  const { t, language } = useLocale();
  const { DateTimePicker } = useAdapters().views;
  const { timezone } = useSchedule().feed;
  const nowAt = useNow();
  // `{ mode, valueAt }` of the open dialog. The value is fixed so that a clock tick does not reset the dialog.
  const [picker, setPicker] = useState(null);

  const valueAt = chosenAt ?? nowAt;
  const date = formatRelativeDate(t, getLocalDay(timezone, valueAt), getLocalDay(timezone, nowAt));
  const time = formatTime(t, timezone, valueAt);

  function handleConfirm(pickedAt) {
    const [dateAt, timeAt] = picker.mode === "date" ? [pickedAt, picker.valueAt] : [picker.valueAt, pickedAt];
    setPicker(null);
    onChange(getInstant(timezone, { ...getLocalTime(timezone, timeAt), day: getLocalDay(timezone, dateAt) }));
  }

  return (
    <>
      <WrapRow gap={SPACING.sm}>
        <Button
          variant="outlined"
          icon="calendar-outline"
          label={date}
          aria-label={t("common.changeDate", { date })}
          onPress={() => setPicker({ mode: "date", valueAt })}
          style={styles.field}
        />
        {hasTime && (
          <Button
            variant="outlined"
            icon="time-outline"
            label={time}
            aria-label={t("common.changeTime", { time })}
            onPress={() => setPicker({ mode: "time", valueAt })}
            style={styles.field}
          />
        )}
        <Button label={t("common.now")} disabled={chosenAt === null} onPress={() => onChange(null)} />
      </WrapRow>
      {picker && (
        <DateTimePicker
          {...picker}
          timezone={timezone}
          locale={language}
          labels={{ confirm: t("common.done"), cancel: t("common.cancel") }}
          onConfirm={handleConfirm}
          onCancel={() => setPicker(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1 },
});
