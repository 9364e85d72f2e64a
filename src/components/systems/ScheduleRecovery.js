/** What a schedule screen shows when the schedule file is missing or corrupt: a way to install it again. */
import { useSystemInstall } from "../../hooks/systems/useSystemInstall.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useActiveSystem } from "../../hooks/useSystems.js";
import { ACCENTS } from "../../theme/colors.js";
import { Button } from "../Button.js";
import { RowCard } from "../Card.js";
import { EmptyState } from "../EmptyState.js";
import { hasInstallStatus, InstallStatus } from "./InstallStatus.js";

/** `onReopen` reads the existing file again. */
export function ScheduleRecovery({ onReopen }) {
  const { t } = useLocale();
  const system = useActiveSystem();
  const install = useSystemInstall();
  const sourceKind = system.feedUrl ? "url" : "file";
  return (
    <>
      <EmptyState
        icon="alert-circle"
        color={ACCENTS.amber}
        title={t("shell.scheduleFailed")}
        message={t(`shell.recovery.${sourceKind}.message`)}
      >
        {!hasInstallStatus(install) && (
          <Button
            variant="primary"
            icon="download-outline"
            label={t(`shell.recovery.${sourceKind}.action`)}
            onPress={() => install.start(system)}
          />
        )}
        {!install.isRunning && (
          <Button icon="refresh" label={t("shell.reopenSchedule")} onPress={() => onReopen()} />
        )}
      </EmptyState>
      {hasInstallStatus(install) && (
        <RowCard>
          <InstallStatus install={install} />
        </RowCard>
      )}
    </>
  );
}
