/** The active alarm of any system, with Cancel. From the alarm time until the arrival it says to get ready. */
import { StyleSheet } from "react-native";
import { useActiveAlarm, useCancelAlarm } from "../../hooks/alarm/useAlarm.js";
import { useHasElapsed } from "../../hooks/useHasElapsed.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useNow } from "../../hooks/useNow.js";
import { useActiveSystem, useSystems } from "../../hooks/useSystems.js";
import { formatAlarmTime } from "../../i18n/alarmFormats.js";
import { formatCatalogName } from "../../i18n/catalogFormats.js";
import { formatTime } from "../../i18n/timeFormats.js";
import { TONES } from "../../theme/colors.js";
import { SPACING } from "../../theme/layout.js";
import { AppText } from "../AppText.js";
import { Button } from "../Button.js";
import { Card } from "../Card.js";
import { Icon } from "../Icon.js";
import { WrapRow } from "../WrapRow.js";

/** Returns the alarm's summary, with its system's name if another system is active. */
function useAlarmSummary({ systemId, itinerarySummary: summary }) {
  const { t } = useLocale();
  const activeSystem = useActiveSystem();
  const system = useSystems().find(({ id }) => id === systemId);
  if (!system || system.id === activeSystem?.id) return summary;
  return t("alarm.banner.otherSystem", { summary, systemName: formatCatalogName(t, system.name) });
}

function ActiveAlarmCard({ alarm }) {
  const { t } = useLocale();
  const nowAt = useNow();
  const { timezone, stopName, arrivalAt, fireAt } = alarm;
  const isDue = useHasElapsed(fireAt);
  const summary = useAlarmSummary(alarm);
  const { mutate: cancelAlarm, isPending } = useCancelAlarm();
  const { background, border, text } = isDue ? TONES.warning : TONES.info;
  const fireTime = formatAlarmTime(t, timezone, fireAt, nowAt);
  return (
    <Card style={[styles.card, { backgroundColor: background, borderColor: border }]}>
      <WrapRow gap={SPACING.sm} style={styles.header}>
        <Icon name="alarm" size={24} color={text} />
        <AppText variant="heading" color={text} accessibilityLiveRegion="polite" style={styles.title}>
          {isDue ? t("alarm.getReady") : t("alarm.banner.title", { time: fireTime })}
        </AppText>
        <Button
          variant="outlined"
          label={t(isDue ? "alarm.banner.dismiss" : "common.cancel")}
          aria-label={t(isDue ? "alarm.banner.dismissLabel" : "alarm.banner.cancelLabel")}
          disabled={isPending}
          onPress={() => cancelAlarm()}
        />
      </WrapRow>
      <AppText variant="captionStrong" color={text}>
        {t("alarm.banner.arrival", { stopName, time: formatTime(t, timezone, arrivalAt) })}
      </AppText>
      <AppText variant="caption" color={text}>
        {summary}
      </AppText>
    </Card>
  );
}

export function AlarmBanner() {
  const alarm = useActiveAlarm();
  return alarm && <ActiveAlarmCard alarm={alarm} />;
}

const styles = StyleSheet.create({
  card: { gap: 2, padding: SPACING.md },
  header: { justifyContent: "flex-end" },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
