/** What replaces a screen, or the whole app, after a render error. expo-router passes `retry`, which remounts it. */
import { router, useSegments } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { useLocale } from "../../hooks/useLocale.js";
import { ACCENTS } from "../../theme/colors.js";
import { Button } from "../Button.js";
import { EmptyState } from "../EmptyState.js";
import { Screen, ScreenScroll } from "../Screen.js";

function RenderErrorScreen({ kind, onRetry, children }) {
  const { t } = useLocale();
  return (
    <Screen kind={kind}>
      <ScreenScroll>
        <EmptyState
          icon="alert-circle"
          color={ACCENTS.amber}
          title={t("shell.renderErrorTitle")}
          message={t("shell.renderError")}
        >
          <Button variant="primary" icon="refresh" label={t("common.retry")} onPress={() => onRetry()} />
          {children}
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}

/** The navigators stay mounted, so the tab bar, Back, the alarm and a sync keep working. */
export function ScreenErrorBoundary({ retry }) {
  const { t } = useLocale();
  const isTab = useSegments()[0] === "(tabs)";
  return (
    <RenderErrorScreen kind={isTab ? "tab" : "detail"} onRetry={retry}>
      {!isTab && <Button label={t("shell.openStops")} onPress={() => router.dismissTo("/stops")} />}
    </RenderErrorScreen>
  );
}

export function RootErrorBoundary({ retry }) {
  // The error may precede the end of start-up, which hides the splash screen.
  useEffect(() => {
    SplashScreen.hide();
  }, []);
  return <RenderErrorScreen kind="root" onRetry={retry} />;
}
