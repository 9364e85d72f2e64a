/** Updates a system that came from a file and therefore has no URL to sync with. */
import { useSystemInstall } from "../../hooks/systems/useSystemInstall.js";
import { useLocale } from "../../hooks/useLocale.js";
import { Button } from "../Button.js";
import { ErrorNote, Note } from "../Note.js";
import { TaskProgress } from "../systems/TaskProgress.js";

export function FileUpdateControls({ system }) {
  const { t } = useLocale();
  const install = useSystemInstall();
  if (install.isRunning) return <TaskProgress task={install} label={t("systems.installing")} />;
  if (install.error) return <ErrorNote error={install.error} onRetry={() => install.start(system)} />;
  return (
    <>
      {install.result === "updated" && <Note tone="success" message={t("sync.results.updated")} />}
      <Button
        icon="document-outline"
        label={t("sync.chooseNewerFile")}
        onPress={() => install.start(system)}
      />
    </>
  );
}
