/** The progress of an install or a sync, with Cancel. `task` is a result of `useProgressTask`. */
import { useLocale } from "../../hooks/useLocale.js";
import { COLORS } from "../../theme/colors.js";
import { AppText } from "../AppText.js";
import { Button } from "../Button.js";
import { ProgressBar } from "../ProgressBar.js";

export function TaskProgress({ task, label }) {
  const { t } = useLocale();
  return (
    <>
      <ProgressBar label={label} percent={task.percent} />
      <AppText variant="caption" color={COLORS.textSecondary}>
        {t("systems.keepOpen")}
      </AppText>
      <Button variant="outlined" label={t("common.cancel")} disabled={task.isSuccess} onPress={task.cancel} />
    </>
  );
}
