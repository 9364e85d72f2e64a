/** Renders the app once its stores and fonts have loaded, or the reason why they did not. */
import { useLocale } from "../../hooks/useLocale.js";
import { useStartup } from "../../hooks/useStartup.js";
import { ErrorState } from "../EmptyState.js";
import { Screen, ScreenScroll } from "../Screen.js";

export function StartupGate({ children }) {
  const { t } = useLocale();
  const { isReady, error, retry } = useStartup();
  if (!error) return isReady ? children : null;
  return (
    <Screen kind="root">
      <ScreenScroll>
        <ErrorState title={t("shell.startFailed")} error={error} onRetry={retry} />
      </ScreenScroll>
    </Screen>
  );
}
