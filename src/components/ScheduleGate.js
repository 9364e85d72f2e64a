/** Wraps a screen that needs the schedule, and shows a skeleton or the recovery until the schedule is open. */
import { Redirect } from "expo-router";
import { OpenScheduleContext, useScheduleQuery } from "../hooks/useSchedule.js";
import { useActiveInstalledSystem } from "../hooks/useSystems.js";
import { Screen, ScreenScroll } from "./Screen.js";
import { Skeleton } from "./Skeleton.js";
import { ScheduleRecovery } from "./systems/ScheduleRecovery.js";

function ScheduleLoader({ installedSystem, kind, title, children }) {
  const { data: openSchedule, error, refetch } = useScheduleQuery(installedSystem);
  if (openSchedule) return <OpenScheduleContext value={openSchedule}>{children}</OpenScheduleContext>;
  return (
    <Screen kind={kind} title={title}>
      <ScreenScroll>{error ? <ScheduleRecovery onReopen={refetch} /> : <Skeleton />}</ScreenScroll>
    </Screen>
  );
}

/** `kind` and `title` are those of the screen. A switch of system resets the state of `children`. */
export function ScheduleGate(props) {
  const installedSystem = useActiveInstalledSystem();
  if (!installedSystem) return <Redirect href="/systems" />;
  return <ScheduleLoader key={installedSystem.systemId} installedSystem={installedSystem} {...props} />;
}
