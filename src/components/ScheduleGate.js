/** Wraps a screen that needs the schedule, and stands in for it until the schedule is open. */
import { Redirect, router } from "expo-router";
import { useLocale } from "../hooks/useLocale.js";
import { OpenScheduleContext, useScheduleQuery } from "../hooks/useSchedule.js";
import { useActiveInstalledSystem } from "../hooks/useSystems.js";
import { Button } from "./Button.js";
import { ErrorState } from "./EmptyState.js";
import { Screen, ScreenScroll } from "./Screen.js";
import { Skeleton } from "./Skeleton.js";

function ScheduleLoader({ installedSystem, kind, title, children }) {
  const { t } = useLocale();
  const { data: openSchedule, error, refetch } = useScheduleQuery(installedSystem);
  if (openSchedule) return <OpenScheduleContext value={openSchedule}>{children}</OpenScheduleContext>;
  return (
    <Screen kind={kind} title={title}>
      <ScreenScroll>
        {error ? (
          <ErrorState title={t("shell.scheduleFailed")} error={error} onRetry={refetch}>
            <Button
              variant="primary"
              icon="download-outline"
              label={t("shell.downloadAgain")}
              onPress={() => router.push("/systems")}
            />
          </ErrorState>
        ) : (
          <Skeleton />
        )}
      </ScreenScroll>
    </Screen>
  );
}

/** `kind` and `title` are those of the screen. A switch of system resets the state of `children`. */
export function ScheduleGate(props) {
  const installedSystem = useActiveInstalledSystem();
  if (!installedSystem) return <Redirect href="/systems" />;
  return <ScheduleLoader key={installedSystem.systemId} installedSystem={installedSystem} {...props} />;
}
