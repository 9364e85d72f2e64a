/** Buttons that choose a date and a time in the agency time zone, and a Now button. */
import { memo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useAdapters } from "../hooks/useAppContext.js";
import { useLocale } from "../hooks/useLocale.js";
import { getMinuteStart, useClockValue } from "../hooks/useNow.js";
import { useSchedule } from "../hooks/useSchedule.js";
import { formatRelativeDate, formatTime } from "../i18n/timeFormats.js";
import { SPACING } from "../theme/layout.js";
import { getInstant, getLocalDay, getLocalTime } from "../utils/timeZones.js";
import { Button } from "./Button.js";
import { WrapRow } from "./WrapRow.js";

/** In a narrower window, the three buttons fit one row only without icons. */
const MIN_ICON_WINDOW_WIDTH = 375;
const PICKER_MODES = {
  date: { icon: "calendar-outline", labelKey: "common.changeDate" },
  time: { icon: "time-outline", labelKey: "common.changeTime" },
};

function PickerButton({ mode, chosenAt, fixedLabel, onChange }) {
  const { t, language } = useLocale();
  const { clock, views } = useAdapters();
  const { timezone } = useSchedule().feed;
  const { width, fontScale } = useWindowDimensions();
  // The open dialog's value, or null. It is fixed so that a clock tick does not reset the dialog.
  const [valueAt, setValueAt] = useState(null);
  const { icon, labelKey } = PICKER_MODES[mode];
  const valueLabel = useClockValue((nowAt) =>
    mode === "date"
      ? formatRelativeDate(t, getLocalDay(timezone, chosenAt ?? nowAt), getLocalDay(timezone, nowAt))
      : formatTime(t, timezone, chosenAt ?? nowAt),
  );
  const label = fixedLabel ?? valueLabel;

  function handleConfirm(pickedAt) {
    const [dateAt, timeAt] = mode === "date" ? [pickedAt, valueAt] : [valueAt, pickedAt];
    setValueAt(null);
    onChange(getInstant(timezone, { ...getLocalTime(timezone, timeAt), day: getLocalDay(timezone, dateAt) }));
  }

  return (
    <>
      <Button
        variant="outlined"
        icon={width / fontScale >= MIN_ICON_WINDOW_WIDTH && icon}
        label={label}
        aria-label={t(labelKey, { [mode]: label })}
        onPress={() => setValueAt(chosenAt ?? getMinuteStart(clock.getNow()))}
        style={styles.field}
      />
      {valueAt !== null && (
        <views.DateTimePicker
          mode={mode}
          valueAt={valueAt}
          timezone={timezone}
          locale={language}
          labels={{ confirm: t("common.done"), cancel: t("common.cancel") }}
          onConfirm={handleConfirm}
          onCancel={() => setValueAt(null)}
        />
      )}
    </>
  );
}

/** `chosenAt` is an instant, or null to follow the clock. With `dayName`, there is only a date button of that name. */
export const DateTimeField = memo(function DateTimeField({ chosenAt, onChange, dayName }) {
  const { t } = useLocale();
  const hasTime = dayName === undefined;
  return (
    <WrapRow gap={SPACING.sm}>
      {hasTime && <PickerButton mode="date" chosenAt={chosenAt} onChange={onChange} />}
      <View style={styles.lastPair}>
        <PickerButton
          mode={hasTime ? "time" : "date"}
          chosenAt={chosenAt}
          fixedLabel={dayName}
          onChange={onChange}
        />
        <Button label={t("common.now")} disabled={chosenAt === null} onPress={() => onChange(null)} />
      </View>
    </WrapRow>
  );
});

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.sm },
  // Now never wraps alone.
  lastPair: { flexDirection: "row", flexGrow: 1, flexShrink: 1, gap: SPACING.sm },
});
