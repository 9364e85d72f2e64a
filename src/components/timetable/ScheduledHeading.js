/** The heading of a list of next times, with the button that opens the whole day's timetable. */
import { router } from "expo-router";
import { memo } from "react";
import { useLocale } from "../../hooks/useLocale.js";
import { Button } from "../Button.js";
import { SectionHeading } from "../SectionHeading.js";

export const ScheduledHeading = memo(function ScheduledHeading({ timetablePath }) {
  const { t } = useLocale();
  return (
    <SectionHeading
      title={t("common.scheduled")}
      action={<Button icon="list" label={t("timetable.title")} onPress={() => router.push(timetablePath)} />}
    />
  );
});
